import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { useOnline } from '@/hooks/use-online';
import { useWatchLinks } from '@/hooks/use-watch';
import type { WatchLink, WatchOptions } from '@/model/watch/watch.model';
import { messageOf } from '@/utils/api.util';
import { openLink } from '@/utils/open-link.util';
import { showToast } from '@/utils/toast.util';

import { NOT_STREAMING, SearchSheet } from './search-sheet';

interface WatchButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'compact' | 'style'> {
  titleId: string;
}

function open({ url, serviceName }: WatchLink): void {
  openLink(url).catch(() => showToast(`Couldn't open ${serviceName}.`));
}

/** Its link is fetched ahead, so that the tap itself opens it. */
export function WatchButton({ titleId, ...look }: WatchButtonProps) {
  const { data: options, refetch } = useWatchLinks(titleId);
  const online = useOnline();
  const [waiting, setWaiting] = useState(false);
  const [searches, setSearches] = useState<WatchLink[]>();

  function follow({ links: [link], searches: others }: WatchOptions) {
    if (link) open(link);
    else if (others.length > 0) setSearches(others);
    else showToast(NOT_STREAMING);
  }

  async function watch() {
    if (options) return follow(options);
    if (!online) return showToast("You're offline");
    setWaiting(true);
    const { data, error } = await refetch({ cancelRefetch: false });
    setWaiting(false);
    if (data) follow(data);
    else showToast(messageOf(error));
  }

  return (
    <>
      <Button
        label="Watch"
        icon="play-arrow"
        accessibilityHint={options?.links[0] && `Opens ${options.links[0].serviceName}`}
        busy={waiting}
        onPress={watch}
        {...look}
      />
      {searches && <SearchSheet searches={searches} onOpen={open} onClose={() => setSearches(undefined)} />}
    </>
  );
}
