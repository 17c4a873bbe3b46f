import { StyleSheet, View } from 'react-native';

import { LogNextButton } from '@/components/today/log-next-button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Inline } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { useEntry } from '@/hooks/use-list';
import type { useOutlooks } from '@/hooks/use-outlook';
import type { ListEntry } from '@/model/list/list.model';
import { shelfOf } from '@/model/list/shelf.util';
import type { TitleSummary } from '@/model/titles/title.model';
import { describeOutlook } from '@/model/today/outlook-label.util';

import { describeProgress, isFinished } from './library.util';
import { nameOf } from './shelves.util';

interface LibraryRowProps {
  /** The entry as it was when the list was sorted. The row follows its changes by itself. */
  listed: ListEntry;
  inRomaji: boolean;
  /** What tells the title from another of its name. */
  mark?: string;
  outlooks: ReturnType<typeof useOutlooks>;
  onEdit: (title: TitleSummary) => void;
}

export function LibraryRow({ listed, inRomaji, mark, outlooks, onEdit }: LibraryRowProps) {
  const entry = useEntry(listed.titleId) ?? listed;
  const { title, progress, rating, status } = entry;
  const name = nameOf(entry, inRomaji);
  const finished = isFinished(entry);
  const outlook = finished || status === 'dropped' ? undefined : outlooks.outlookOf(entry);
  const isRunning = title.status === 'airing' || title.status === 'upcoming';
  const news =
    outlook &&
    isRunning &&
    (progress > 0 || status === 'watching' || outlook.coming) &&
    describeOutlook(outlook, outlooks.now);
  // Otherwise the row or its button goes, and a second tap would land on something else.
  const staysPut =
    outlook &&
    shelfOf(entry) === 'watching' &&
    outlook.next !== title.episodeCount &&
    outlooks.outlookOf({ ...entry, progress: outlook.next }).canLog;
  const controls = (
    <Inline style={styles.controls}>
      {outlook?.canLog && <LogNextButton title={title} episode={outlook.next} repeatable={staysPut} />}
      <IconButton icon="more-vert" variant="plain" label={`Edit ${name}`} onPress={() => onEdit(title)} />
    </Inline>
  );
  return (
    <View style={styles.row}>
      <TitleRow
        title={name === title.name ? title : { ...title, name }}
        detail={mark ?? null}
        trailing={controls}
      >
        {!!news && (
          <Text variant="caption" color={outlook?.waiting ? 'accent' : 'quiet'}>
            {news}
          </Text>
        )}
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
      </TitleRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for a name of two lines. Rows of one height spare the list laying all of them out again as it scrolls.
  row: { minHeight: 94, justifyContent: 'center' },
  controls: { gap: 0 },
  count: { flex: 1, fontVariant: ['tabular-nums'] },
});
