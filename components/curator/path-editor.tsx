import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Screen } from '@/components/ui/screen';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSavePath } from '@/hooks/use-path';
import { appendStep, pathProblem, type PlacedStep } from '@/model/paths/path-edit.util';
import { SOURCE_NAMES } from '@/model/paths/path-label.util';
import type { Chapter, PathDraft } from '@/model/paths/path.model';
import type { TitleSummary } from '@/model/titles/title.model';
import { ApiError } from '@/utils/api.util';

import { ChapterGroup } from './chapter-group';
import { ChapterSheet } from './chapter-sheet';
import { SaveBar } from './save-bar';
import { StepSheet } from './step-sheet';
import { TitlePicker } from './title-picker';

type OpenSheet =
  /** `longer` holds a step that is being added, which only the sheet's Done keeps. */
  { sheet: 'step'; placed: PlacedStep; longer?: Chapter[] } | { sheet: 'chapter' | 'title'; chapter: number };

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
  const isCurated = draft.source === 'curated';
  const editing = { chapters, titles, onChange: setChapters };
  const close = () => setOpen(null);

  function addTitle(chapter: number, title: TitleSummary) {
    setTitles(new Map(titles).set(title.id, title));
    const { chapters: longer, ...placed } = appendStep(chapters, chapter, title.id);
    setOpen({ sheet: 'step', placed, longer });
  }

  async function reset() {
    const message = 'Its curated order, kinds and chapter names are lost, for every viewer.';
    if (await confirm({ title: 'Go back to the built-in or automatic path?', message, action: 'Reset' }))
      save.mutate(null);
  }

  const footer = (
    <SaveBar
      problem={problem ?? save.error?.message}
      remedy={isOutdated && <Button label="Load theirs" variant="plain" compact onPress={onReload} />}
      busy={save.isPending}
      disabled={!!problem || (!hasChanges && isCurated)}
      onSave={() => save.mutate({ revision: draft.revision, chapters })}
    />
  );

  return (
    <Screen
      title={draft.name}
      subtitle={isCurated ? 'Curated path' : `${SOURCE_NAMES[draft.source]} until you save`}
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
      {isCurated && <Button label="Reset this path" variant="danger" onPress={reset} />}
      {open?.sheet === 'step' && (
        <StepSheet {...open.placed} {...editing} chapters={open.longer ?? chapters} onClose={close} />
      )}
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
