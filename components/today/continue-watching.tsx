import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Shelf } from '@/components/ui/shelf';
import { useList } from '@/hooks/use-list';
import { useOutlooks } from '@/hooks/use-outlook';
import { isBeingWatched } from '@/model/today/following.util';

import { inWatchingOrder } from './watching-order.util';
import { WatchingTile } from './watching-tile';

const MAX_TILES = 20;

/** What is new in the shows under way. It needs no connection. */
export function ContinueWatching() {
  const entries = useList().data ?? [];
  const { outlookOf, now } = useOutlooks();
  // After a log the tiles keep their places until the viewer leaves, so that none slides under the thumb.
  const [held, setHeld] = useState<string[]>([]);
  useFocusEffect(useCallback(() => () => setHeld([]), []));

  const placeOf = (titleId: string) => (held.includes(titleId) ? held.indexOf(titleId) : held.length);
  const candidates = entries
    .filter(
      (entry) => isBeingWatched(entry) || (entry.status === 'completed' && held.includes(entry.titleId)),
    )
    .map((entry) => ({ entry, outlook: outlookOf(entry) }));
  const shows = inWatchingOrder(candidates, now)
    .sort((a, b) => placeOf(a.entry.titleId) - placeOf(b.entry.titleId))
    .slice(0, MAX_TILES);
  if (!shows.length) return null;
  return (
    <Shelf heading="Continue watching">
      {shows.map((show) => (
        <WatchingTile
          key={show.entry.titleId}
          {...show}
          now={now}
          isAlone={shows.length === 1}
          onLog={() => setHeld(shows.map(({ entry }) => entry.titleId))}
        />
      ))}
    </Shelf>
  );
}
