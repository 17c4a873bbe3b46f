import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/chip';
import { Column, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { mayDiscard } from '@/hooks/use-discard-guard';
import {
  changeStep,
  rangeProblem,
  removeStep,
  splitChapter,
  type PlacedStep,
} from '@/model/paths/path-edit.util';
import { KIND_NAMES } from '@/model/paths/path-label.util';
import { MAX_WHY, stepKindSchema, stepSchema, type Chapter } from '@/model/paths/path.model';

import type { PathEditing } from './chapter-group';

const KINDS = stepKindSchema.options.map((value) => ({ value, label: KIND_NAMES[value] }));
const NEW_CHAPTER = -1;
const RANGE_FIELDS = [
  { field: 'from', label: 'First episode', placeholder: '1' },
  { field: 'to', label: 'Last episode', placeholder: 'The end' },
] as const;

const numberIn = (typed: string): number | undefined => (typed.trim() ? Number(typed) : undefined);

export function StepSheet({
  step: { kind, from, to, why = '', ...kept },
  place,
  chapters,
  titles,
  onChange,
  onClose,
}: PathEditing & PlacedStep & { onClose: () => void }) {
  const [start] = useState({ kind, from: `${from}`, to: `${to ?? ''}`, why, chapter: place.chapter });
  const [form, setForm] = useState(start);
  const title = titles.get(kept.titleId);
  if (!title) return null;

  const step = stepSchema.safeParse({
    ...kept,
    why: form.why.trim() || undefined,
    kind: form.kind,
    from: numberIn(form.from),
    to: numberIn(form.to),
  }).data;
  const problem = step ? rangeProblem(step, title) : 'Episodes are whole numbers, from 1.';
  const choices = chapters.map(({ name }, index) => ({ index, label: `${index + 1}. ${name}` }));
  if (place.step > 0)
    choices.splice(place.chapter + 1, 0, { index: NEW_CHAPTER, label: 'New chapter from here' });

  function finish(changed: Chapter[]) {
    onChange(changed);
    onClose();
  }

  function apply() {
    if (!step) return;
    if (form.chapter !== NEW_CHAPTER) return finish(changeStep(chapters, place, step, form.chapter));
    finish(splitChapter(changeStep(chapters, place, step, place.chapter), place, 'New chapter'));
  }

  const footer = (
    <>
      {!!problem && <Notice tone="danger" message={problem} />}
      <Button label="Done" variant="filled" disabled={!!problem} onPress={apply} />
      <Button
        label="Remove from the path"
        variant="danger"
        onPress={() => finish(removeStep(chapters, place))}
      />
    </>
  );

  return (
    <Sheet
      title={title.name}
      onClose={async () => (await mayDiscard(form !== start)) && onClose()}
      footer={footer}
    >
      <SegmentedControl
        role="radio"
        label="Kind"
        options={KINDS}
        value={form.kind}
        onChange={(value) => setForm({ ...form, kind: value })}
      />
      <Inline>
        {RANGE_FIELDS.map(({ field, ...words }) => (
          <Column key={field} grow>
            <TextField
              {...words}
              inputMode="numeric"
              maxLength={5}
              value={form[field]}
              onChangeText={(typed) => setForm({ ...form, [field]: typed })}
            />
          </Column>
        ))}
      </Inline>
      <TextField
        label="Why it stands here"
        hint="Every viewer sees this at once, so tell nothing of the story."
        multiline
        maxLength={MAX_WHY}
        value={form.why}
        onChangeText={(typed) => setForm({ ...form, why: typed })}
      />
      <Text variant="label" color="quiet">
        Chapter
      </Text>
      <Inline wrap role="radiogroup" aria-label="Chapter">
        {choices.map(({ index, label }) => (
          <ChoiceChip
            key={index}
            role="radio"
            label={label}
            selected={index === form.chapter}
            onPress={() => setForm({ ...form, chapter: index })}
          />
        ))}
      </Inline>
    </Sheet>
  );
}
