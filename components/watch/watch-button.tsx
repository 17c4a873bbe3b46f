import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { useOnline } from '@/hooks/use-online';
import { useWatchLinks } from '@/hooks/use-watch';
import type { WatchLink } from '@/model/watch/watch.model';
import { messageOf } from '@/utils/api.util';
import { openLink } from '@/utils/open-link.util';
import { showToast } from '@/utils/toast.util';

interface WatchButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'compact' | 'style'> {
  titleId: string;
}

function openFirst([link]: WatchLink[]): void {
  if (link) openLink(link.url).catch(() => showToast(`Couldn't open ${link.serviceName}.`));
  else showToast('Not streaming in your region');
}

/** Its link is fetched ahead, so that the tap itself opens it. */
export function WatchButton({ titleId, ...look }: WatchButtonProps) {
  const { data: links, refetch } = useWatchLinks(titleId);
  const online = useOnline();
  const [waiting, setWaiting] = useState(false);

  async function watch() {
    if (links) return openFirst(links);
    if (!online) return showToast("You're offline");
    setWaiting(true);
    const { data, error } = await refetch({ cancelRefetch: false });
    setWaiting(false);
    if (data) openFirst(data);
    else showToast(messageOf(error));
  }

  return (
    <Button
      label="Watch"
      icon="play-arrow"
      accessibilityHint={links?.[0] && `Opens ${links[0].serviceName}`}
      busy={waiting}
      onPress={watch}
      {...look}
    />
  );
}
