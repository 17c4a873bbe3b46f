import { z } from 'zod';

import { usePreference } from './use-preference';

/** Whether episode lists leave filler out. The device remembers it for the account, for every title. */
export const useHideFiller = (): [boolean, (hideFiller: boolean) => void] =>
  usePreference('hide-filler', z.boolean(), false);
