import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { TitleRow } from '@/components/ui/title-row';
import { WatchButton } from '@/components/watch/watch-button';
import { listActions } from '@/hooks/list-actions';
import { formatRanges, rangesOf } from '@/model/tags/episode-range.util';
import { describeMinutes, describeRange, describeState, KIND_NAMES } from '@/model/paths/path-label.util';
import { lastWatchable, type NodeProgress } from '@/model/paths/path.util';

const KIND_MEANINGS = {
  required: 'Part of the main story',
  optional: 'The story works without it',
  recap: 'Retells what came before',
};

export function NodeSheet({ progress, onClose }: { progress: NodeProgress; onClose: () => void }) {
  const { node, state, logged, runtime, left } = progress;
  const { title, kind, filler } = node;
  const last = lastWatchable(node);
  const isEndless = last === null && title.status === 'airing';
  const time = (minutes: number) => describeMinutes(minutes, runtime.isEstimate);

  function markWatched() {
    onClose();
    if (last === null) listActions.setStatus(title, 'completed');
    else listActions.logTo(title, last);
  }

  function openTitle() {
    onClose();
    router.push(`/title/${title.id}`);
  }

  const footer = (
    <>
      {state === 'open' && !isEndless && (
        <Button label="Mark watched" icon="check" variant="filled" onPress={markWatched} />
      )}
      {state === 'open' && isEndless && <Button label="Log episodes" variant="filled" onPress={openTitle} />}
      <WatchButton titleId={title.id} />
    </>
  );

  return (
    <Sheet
      title={describeRange(node, title.episodeCount) ?? `Step ${node.order}`}
      onClose={onClose}
      footer={footer}
    >
      <TitleRow title={title} onPress={openTitle} />
      <Group rows>
        <Row label="Kind" detail={KIND_MEANINGS[kind]} value={KIND_NAMES[kind]} />
        <Row label="Runtime" value={runtime.total ? time(runtime.total) : 'Not known'} />
        {filler.length > 0 && (
          <Row
            label="Without filler"
            detail={`Skip ${formatRanges(rangesOf(filler))}`}
            value={time(runtime.fillerAware)}
          />
        )}
        <Row
          label="Progress"
          detail={logged && left.total ? `${time(left.total)} left` : undefined}
          value={describeState(progress) ?? 'Not started'}
        />
      </Group>
    </Sheet>
  );
}
