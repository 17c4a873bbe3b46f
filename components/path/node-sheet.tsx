import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { WatchButton } from '@/components/watch/watch-button';
import { listActions } from '@/hooks/list-actions';
import { unmarkNode } from '@/hooks/path-actions';
import { describeKind, describeMinutes, describeRange, describeState } from '@/model/paths/path-label.util';
import { lastWatchable, type NodeProgress } from '@/model/paths/path.util';
import { formatRanges, rangesOf } from '@/model/tags/episode-range.util';

const listed = (numbers: number[]): string => formatRanges(rangesOf(numbers));

export function NodeSheet({ progress, onClose }: { progress: NodeProgress; onClose: () => void }) {
  const { node, state, logged, runtime, left, isFiller } = progress;
  const { title, why, filler, worthWatching } = node;
  const last = lastWatchable(node);
  const kind = describeKind(progress);
  const time = (minutes: number) => describeMinutes(minutes, runtime.isEstimate);
  const closing = (action: () => unknown) => () => {
    onClose();
    action();
  };
  const openTitle = closing(() => router.push(`/title/${title.id}`));

  function mainButton() {
    if (state === 'watched')
      return <Button label="Mark unwatched" variant="neutral" onPress={closing(() => unmarkNode(node))} />;
    if (state === 'waiting' || last === 0) return null;
    // With no known end there is no episode to log, and completing it would be a guess.
    if (last === null) return <Button label="Log episodes" variant="filled" onPress={openTitle} />;
    return (
      <Button
        label={isFiller && node.kind === 'required' ? 'Skip past it' : 'Mark watched'}
        icon="check"
        variant="filled"
        onPress={closing(() => listActions.logTo(title, last))}
      />
    );
  }

  const footer = (
    <>
      {mainButton()}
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
      {!!why && <Text color="quiet">{why}</Text>}
      <Group rows>
        <Row label="Kind" detail={kind.meaning} value={kind.name} />
        <Row label="Runtime" value={runtime.total ? time(runtime.total) : 'Not known'} />
        {filler.length > 0 && runtime.fillerAware > 0 && (
          <Row label="Without filler" detail={`Skip ${listed(filler)}`} value={time(runtime.fillerAware)} />
        )}
        {worthWatching.length > 0 && <Row label="Filler worth watching" value={listed(worthWatching)} />}
        <Row
          label="Progress"
          detail={logged && left.total ? `${time(left.total)} left` : undefined}
          value={describeState(progress) ?? 'Not started'}
        />
      </Group>
    </Sheet>
  );
}
