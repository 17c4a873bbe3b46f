import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import type { Viewing } from '@/hooks/use-episodes';
import type { Episode } from '@/model/tags/episode.model';
import { arcAt } from '@/utils/tags/episode-view.util';

import { ArcHeading } from './arc-heading';
import { EpisodeRow } from './episode-row';

/** A place to scroll to. A new object scrolls again, even to the same episode. */
export interface Jump {
  episode: number;
}

interface EpisodeListProps {
  viewing: Viewing;
  shown: Episode[];
  jump: Jump | null;
  header: ReactElement | null;
}

/** The row before the episode comes first, so the viewer sees where they came from. */
function topIndexFor(shown: Episode[], episode: number): number {
  return Math.max(0, shown.filter(({ number }) => number < episode).length - 1);
}

/** Opens at the jump, else at the next episode. */
export function EpisodeList({
  viewing: { title, arcs, entry, progress },
  shown,
  jump,
  header,
}: EpisodeListProps) {
  const list = useRef<FlashListRef<Episode>>(null);
  const next = entry?.status === 'completed' ? 1 : progress + 1;
  const [opening] = useState({ jump, index: topIndexFor(shown, jump?.episode ?? next) });

  const scrollTo = useEffectEvent(({ episode }: Jump) => {
    void list.current?.scrollToIndex({ index: topIndexFor(shown, episode) });
  });
  useEffect(() => {
    if (jump && jump !== opening.jump) scrollTo(jump);
  }, [jump, opening]);

  /** The arc that a row is the first shown of. */
  function arcOpenedAt(index: number) {
    const arc = arcAt(arcs, shown[index]?.number ?? 0);
    return arc && (shown[index - 1]?.number ?? 0) < arc.from ? arc : undefined;
  }

  return (
    <List
      ref={list}
      data={shown}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="visibility-off"
          title="It is all filler"
          message="Switch off Hide filler to see the episodes."
        />
      }
      // FlashList returns to this index during its first moments, which would undo a jump made in them.
      initialScrollIndex={(jump ? topIndexFor(shown, jump.episode) : opening.index) || undefined}
      keyExtractor={({ id }) => id}
      getItemType={(_, index) => (arcOpenedAt(index) ? 'opener' : 'plain')}
      renderItem={({ item, index }) => {
        const arc = arcOpenedAt(index);
        return (
          <>
            {arc && <ArcHeading arc={arc} />}
            <EpisodeRow
              title={title}
              episode={item}
              progress={progress}
              isTarget={item.number === jump?.episode}
            />
          </>
        );
      }}
    />
  );
}
