import { StyleSheet } from 'react-native';

import { Group } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { space } from '@/constants/theme';
import { moveStep, placeAfterMove, type PlacedStep } from '@/model/paths/path-edit.util';
import { describeRange, KIND_NAMES } from '@/model/paths/path-label.util';
import type { Chapter } from '@/model/paths/path.model';
import type { TitleSummary } from '@/model/titles/title.model';

/** What each part of the path editor is given. */
export interface PathEditing {
  chapters: Chapter[];
  titles: ReadonlyMap<string, TitleSummary>;
  onChange: (chapters: Chapter[]) => void;
}

const MOVES = [
  { by: -1, icon: 'arrow-upward', word: 'up' },
  { by: 1, icon: 'arrow-downward', word: 'down' },
] as const;

function StepRow({
  step,
  place,
  chapters,
  titles,
  onChange,
  onEdit,
}: PathEditing & PlacedStep & { onEdit: () => void }) {
  const title = titles.get(step.titleId);
  const facts = [KIND_NAMES[step.kind], describeRange(step, title?.episodeCount)];
  return (
    <Inline style={styles.row}>
      <Touchable onPress={onEdit} style={styles.words}>
        <Text numberOfLines={3}>{title?.name}</Text>
        <Text variant="small" color={step.kind === 'required' ? 'accent' : 'quiet'}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      {MOVES.map(({ by, icon, word }) => {
        const target = placeAfterMove(chapters, place, by);
        return (
          <IconButton
            key={word}
            icon={icon}
            label={`Move ${title?.name} ${word}`}
            variant="plain"
            disabled={!target}
            onPress={() => target && onChange(moveStep(chapters, step, place, target))}
          />
        );
      })}
    </Inline>
  );
}

interface ChapterGroupProps extends PathEditing {
  chapter: Chapter;
  index: number;
  onRename: () => void;
  onEditStep: (placed: PlacedStep) => void;
  onAdd: () => void;
}

export function ChapterGroup({
  chapter: { name, steps },
  index,
  onRename,
  onEditStep,
  onAdd,
  ...editing
}: ChapterGroupProps) {
  const rows = steps.map((step, at) => ({ step, place: { chapter: index, step: at } }));
  return (
    <Column gap="xs">
      <Inline style={styles.head}>
        <Text role="heading" variant="label" color="quiet" style={styles.words}>
          {index + 1}. {name}
        </Text>
        <IconButton icon="edit" label={`Edit chapter ${index + 1}`} variant="plain" onPress={onRename} />
        <IconButton icon="add" label={`Add a step to chapter ${index + 1}`} variant="plain" onPress={onAdd} />
      </Inline>
      <Group rows>
        {rows.map((row) => (
          <StepRow key={row.place.step} {...row} {...editing} onEdit={() => onEditStep(row)} />
        ))}
      </Group>
    </Column>
  );
}

const styles = StyleSheet.create({
  head: { gap: 0, paddingLeft: space.xs },
  row: { gap: 0, paddingLeft: space.md },
  words: { flex: 1, paddingVertical: space.sm },
});
