import type { Context } from '../context.ts';
import { storedSetting } from '../db/stored-setting.ts';
import type { Settings } from '../settings.ts';

export interface MalAccess {
  url: string;
  clientId: string;
}

/** The id that the owner entered in the app. */
export const savedClientId = storedSetting<string | null>('malClientId', null);

export const malUrlOf = ({ MAL_URL }: Settings): string => MAL_URL ?? 'https://api.myanimelist.net/v2';

/** How to reach MyAnimeList; null with no client id. It can change while the server runs, so ask each time. */
export async function malAccessOf({
  settings,
  db,
}: Pick<Context, 'settings' | 'db'>): Promise<MalAccess | null> {
  const clientId = settings.MAL_CLIENT_ID ?? (await savedClientId.read(db));
  return clientId ? { url: malUrlOf(settings), clientId } : null;
}
