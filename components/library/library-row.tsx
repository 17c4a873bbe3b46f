import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { listActions } from '@/hooks/list-actions';
import { describeProgress, isFinished, lastEpisodeOf } from '@/components/library/library.util';
import type { ListEntry } from '@/model/list/list.model';
import type { TitleSummary } from '@/model/titles/title.model';

interface LibraryRowProps {
  entry: ListEntry;
  onEdit: (title: TitleSummary) => void;
}

export function LibraryRow({ entry, onEdit }: LibraryRowProps) {
  const { title, progress, rating, status } = entry;
  const finished = isFinished(entry);
  const next = progress + 1;
  const canLog = !finished && status !== 'dropped' && next <= lastEpisodeOf(title, entry, new Date());
  const controls = (
    <Inline style={styles.controls}>
      {canLog && (
        <IconButton
          icon="plus-one"
          variant="tinted"
          label={`Log episode ${next} of ${title.name}`}
          onPress={() => listActions.logTo(title, next)}
        />
      )}
      <IconButton
        icon="more-vert"
        variant="plain"
        label={`Edit ${title.name}`}
        onPress={() => onEdit(title)}
      />
    </Inline>
  );
  return (
    <TitleRow title={title} detail={null} trailing={controls}>
      <Column gap="xs">
        <Inline gap="xs">
          <Text variant="label" color={finished ? 'canon' : 'quiet'} style={styles.count}>
            {describeProgress(progress, title)}
          </Text>
          {rating !== null && (
            <>
              <Icon name="star" size={14} color="mixedBar" />
              <Text variant="label" color="quiet" aria-label={`Rated ${rating}`}>
                {rating}
              </Text>
            </>
          )}
        </Inline>
        {(finished || !!title.episodeCount) && (
          <ProgressBar
            label="Episodes watched"
            color={finished ? 'canonBar' : 'accent'}
            value={finished ? 1 : progress / (title.episodeCount ?? 1)}
          />
        )}
      </Column>
    </TitleRow>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 0 },
  count: { flex: 1, fontVariant: ['tabular-nums'] },
});
