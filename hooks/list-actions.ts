import { confirm } from '@/components/ui/confirm';
import {
  closeShieldWrite,
  logWrite,
  progressWrite,
  rewatchWrite,
  shelfWrite,
} from '@/model/list/list-edit.util';
import type { Details, ListEdit, ListEntry, Shelf } from '@/model/list/list.model';
import { SHELF_NAMES } from '@/model/list/shelf.util';
import type { TitleSummary } from '@/model/titles/title.model';
import { summarize } from '@/model/titles/title.util';
import { entryWithout } from '@/utils/list/list-view.util';
import type { NewWrite } from '@/utils/sync/queue.util';
import { showToast } from '@/utils/toast.util';
import { enqueueAll } from '@/utils/write-queue.util';

import { currentEntry, useListView } from './use-list';

export interface TitleEdit {
  title: TitleSummary;
  write: ListEdit;
}

function send(edits: TitleEdit[]): string[] {
  return enqueueAll(
    edits.map(({ title, write }) => ({
      write,
      title: summarize(title),
      after: currentEntry(title.id)?.updatedAt,
    })),
  );
}

function undoOf(title: TitleSummary, writeId: string, shows?: ListEntry | null): NewWrite {
  return { write: { op: 'undo', payload: { titleId: title.id, writeId } }, title: summarize(title), shows };
}

/** Makes edits under one message, whose Undo takes back these and nothing else. */
function apply(edits: TitleEdit[], message: string): void {
  const before = useListView.getState().view;
  const ids = send(edits);
  const after = useListView.getState().view;
  const undos = (): NewWrite[] =>
    edits.flatMap(({ title }, index) => {
      const shows = entryWithout(currentEntry(title.id), before.entry(title.id), after.entry(title.id));
      // Without the list, what came before is unknown until the server has answered.
      return ids[index] ? undoOf(title, ids[index], before.whole && shows) : [];
    });
  showToast(message, () => enqueueAll(undos()));
}

function setStatus(title: TitleSummary, shelf: Shelf): void {
  const verb = currentEntry(title.id) ? 'Moved' : 'Added';
  apply([{ title, write: shelfWrite(title.id, shelf) }], `${verb} to ${SHELF_NAMES[shelf]}`);
}

function applyProgress(title: TitleSummary, write: ListEdit, episode: number): void {
  const logged = episode === title.episodeCount ? `Finished ${title.name}` : `Logged episode ${episode}`;
  apply([{ title, write }], write.op === 'list' ? logged : `Progress set back to ${episode}`);
}

/** Every change to the list. Each shows at once and goes through the write queue. */
export const listActions = {
  apply,

  /** Takes back a write that was made elsewhere, as by the assistant. It shows once it has landed. */
  undo: (title: TitleSummary, writeId: string): void => void enqueueAll([undoOf(title, writeId)]),

  add: (title: TitleSummary): void => setStatus(title, 'planned'),

  setStatus,

  rate(title: TitleSummary, rating: number | null): void {
    send([{ title, write: { op: 'list', payload: { titleId: title.id, rating } } }]);
  },

  setDetails(title: TitleSummary, details: Details): void {
    apply([{ title, write: { op: 'list', payload: { titleId: title.id, ...details } } }], 'Saved');
  },

  /** Goes to `episode`, forward or back. Going forward takes up a title that was Dropped or On hold. */
  logTo(title: TitleSummary, episode: number): void {
    applyProgress(title, logWrite(title, currentEntry(title.id), episode), episode);
  },

  /** Sets the number alone: a title that is Dropped or On hold stays so. */
  setProgress(title: TitleSummary, episode: number): void {
    const entry = currentEntry(title.id);
    const write =
      episode === title.episodeCount
        ? logWrite(title, entry, episode)
        : progressWrite(title.id, entry, episode);
    applyProgress(title, write, episode);
  },

  rewatch(title: TitleSummary): void {
    const entry = currentEntry(title.id);
    if (entry) apply([{ title, write: rewatchWrite(title.id, entry) }], 'Rewatch started');
  },

  closeShield(title: TitleSummary): void {
    const entry = currentEntry(title.id);
    if (entry)
      apply([{ title, write: closeShieldWrite(title.id, entry) }], 'Later episodes are hidden again');
  },

  /** Asks first. Resolves to whether the title was removed. */
  async remove(title: TitleSummary): Promise<boolean> {
    const agreed = await confirm({
      title: `Remove ${title.name}?`,
      message: 'Its progress, rating and notes are removed too, on all your devices.',
      action: 'Remove',
    });
    if (agreed)
      apply([{ title, write: { op: 'remove', payload: { titleId: title.id } } }], `Removed ${title.name}`);
    return agreed;
  },
};
