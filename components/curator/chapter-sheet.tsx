import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { mayDiscard } from '@/hooks/use-discard-guard';
import { dissolveChapter } from '@/model/paths/path-edit.util';
import { chapterNameSchema, MAX_CHAPTER_NAME, type Chapter } from '@/model/paths/path.model';

import type { PathEditing } from './chapter-group';

export function ChapterSheet({
  index,
  chapters,
  onChange,
  onClose,
}: PathEditing & { index: number; onClose: () => void }) {
  const before = chapters[index]?.name ?? '';
  const [typed, setTyped] = useState(before);
  const name = chapterNameSchema.safeParse(typed).data;

  function finish(changed: Chapter[]) {
    onChange(changed);
    onClose();
  }

  const rename = () =>
    name && finish(chapters.map((chapter, at) => (at === index ? { ...chapter, name } : chapter)));

  return (
    <Sheet
      title={`Chapter ${index + 1}`}
      onClose={async () => (await mayDiscard(typed !== before)) && onClose()}
      footer={<Button label="Done" variant="filled" disabled={!name} onPress={rename} />}
    >
      <TextField
        label="Name"
        hint="Viewers see it once they have watched the required steps before it."
        error={name ? null : 'Give the chapter a name.'}
        maxLength={MAX_CHAPTER_NAME}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={rename}
      />
      {chapters.length > 1 && (
        <Button
          label={index ? 'Merge into the chapter before' : 'Merge into the next chapter'}
          onPress={() => finish(dissolveChapter(chapters, index))}
        />
      )}
    </Sheet>
  );
}
