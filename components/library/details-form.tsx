import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTES_LENGTH, type Details } from '@/model/list/list.model';

import { draftOf, type Draft, type Field } from './details-form.util';

interface DetailsFormProps {
  held: Details;
  draft: Draft;
  errors: Draft;
  onChange: (draft: Draft) => void;
}

/** An entry's dates, rewatches, tags and notes. It starts folded away if it holds none. */
export function DetailsForm({ held, draft, errors, onChange }: DetailsFormProps) {
  const texts = { ...draftOf(held), ...draft };
  const [isOpen, setOpen] = useState(() => Object.values(texts).some(Boolean));
  if (!isOpen)
    return (
      <Button label="Add notes, dates or tags" variant="neutral" icon="edit" onPress={() => setOpen(true)} />
    );

  const fieldOf = (field: Field) => ({
    value: texts[field],
    error: errors[field],
    onChangeText: (text: string) => onChange({ ...draft, [field]: text }),
  });
  const dateField = (field: Field, label: string) => (
    <TextField
      label={label}
      placeholder="YYYY-MM-DD"
      keyboardType="numbers-and-punctuation"
      maxLength={10}
      trailing={
        <Button
          compact
          variant="plain"
          label="Today"
          aria-label={`${label} today`}
          onPress={() => onChange({ ...draft, [field]: format(new Date(), 'yyyy-MM-dd') })}
        />
      }
      {...fieldOf(field)}
    />
  );
  return (
    <>
      <TextField
        label="Notes"
        multiline
        maxLength={MAX_NOTES_LENGTH}
        style={styles.notes}
        {...fieldOf('notes')}
      />
      <TextField
        label="Tags"
        hint="With commas between them. The Library's search finds them."
        autoCapitalize="none"
        {...fieldOf('tags')}
      />
      {dateField('startedOn', 'Started')}
      {dateField('finishedOn', 'Finished')}
      <TextField
        label="Times rewatched"
        placeholder="0"
        inputMode="numeric"
        maxLength={4}
        {...fieldOf('rewatches')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 88, textAlignVertical: 'top' },
});
