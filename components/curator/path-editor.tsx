import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Screen } from '@/components/ui/screen';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSavePath } from '@/hooks/use-path';
import { appendStep, pathProblem, type PlacedStep } from '@/model/paths/path-edit.util';
import type { PathDraft } from '@/model/paths/path.model';
import type { TitleSummary } from '@/model/titles/title.model';
import { ApiError } from '@/utils/api.util';

import { ChapterGroup } from './chapter-group';
import { ChapterSheet } from './chapter-sheet';
import { SaveBar } from './save-bar';
import { StepSheet } from './step-sheet';
import { TitlePicker } from './title-picker';

type OpenSheet = { sheet: 'step'; placed: PlacedStep } | { sheet: 'chapter' | 'title'; chapter: number };

interface PathEditorProps {
  id: string;
  draft: PathDraft;
  onReload: () => void;
}

export function PathEditor({ id, draft, onReload }: PathEditorProps) {
  const [chapters, setChapters] = useState(draft.chapters);
  const [titles, setTitles] = useState(new Map(draft.titles.map((title) => [title.id, title])));
  const [open, setOpen] = useState<OpenSheet | null>(null);
  const save = useSavePath(id);
  const hasChanges = JSON.stringify(chapters) !== JSON.stringify(draft.chapters);
  useDiscardGuard(hasChanges);

  const problem = pathProblem(chapters, (titleId) => titles.get(titleId));
  const isOutdated = save.error instanceof ApiError && save.error.code === 'path_changed';
  const editing = { chapters, titles, onChange: setChapters };
  const close = () => setOpen(null);

  function addTitle(chapter: number, title: TitleSummary) {
    setTitles(new Map(titles).set(title.id, title));
    const { chapters: longer, ...placed } = appendStep(chapters, chapter, title.id);
    setChapters(longer);
    setOpen({ sheet: 'step', placed });
  }

  async function reset() {
    const message = 'Its curated order, kinds and chapter names are lost, for every viewer.';
    if (await confirm({ title: 'Go back to the automatic path?', message, action: 'Reset' }))
      save.mutate(null);
  }

  const footer = (
    <SaveBar
      problem={problem ?? save.error?.message}
      remedy={isOutdated && <Button label="Load theirs" variant="plain" compact onPress={onReload} />}
      busy={save.isPending}
      disabled={!!problem || (!hasChanges && !draft.automatic)}
      onSave={() => save.mutate({ revision: draft.revision, chapters })}
    />
  );

  return (
    <Screen
      title={draft.name}
      subtitle={draft.automatic ? 'Automatic until you save' : 'Curated path'}
      footer={footer}
    >
      {chapters.map((content, chapter) => (
        <ChapterGroup
          key={chapter}
          index={chapter}
          chapter={content}
          {...editing}
          onRename={() => setOpen({ sheet: 'chapter', chapter })}
          onEditStep={(placed) => setOpen({ sheet: 'step', placed })}
          onAdd={() => setOpen({ sheet: 'title', chapter })}
        />
      ))}
      {!draft.automatic && <Button label="Reset to automatic" variant="danger" onPress={reset} />}
      {open?.sheet === 'step' && <StepSheet {...open.placed} {...editing} onClose={close} />}
      {open?.sheet === 'chapter' && <ChapterSheet index={open.chapter} {...editing} onClose={close} />}
      {open?.sheet === 'title' && (
        <TitlePicker
          heading="Add a step"
          suggested={draft.titles}
          onPick={(title) => addTitle(open.chapter, title)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
