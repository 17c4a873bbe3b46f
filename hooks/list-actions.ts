import { confirm } from '@/components/ui/confirm';
import { progressWrite, rewatchWrite, STATUS_NAMES, undoWrite } from '@/utils/list/list-edit.util';
import type { ListStatus, ListWrite } from '@/model/list/list.model';
import type { TitleSummary } from '@/model/titles/title.model';
import { summarize } from '@/model/titles/title.util';
import { showToast } from '@/utils/toast.util';
import { enqueue } from '@/utils/write-queue.util';

import { currentEntry, hasList } from './use-list';

function write(title: TitleSummary, change: ListWrite): void {
  enqueue(change, { title: summarize(title), after: currentEntry(title.id)?.updatedAt });
}

function writeWithUndo(title: TitleSummary, change: ListWrite, message: string): void {
  const undo = undoWrite(title.id, currentEntry(title.id));
  write(title, change);
  // Without the list, what came before is unknown, and undoing could remove a real entry.
  showToast(message, hasList() ? () => write(title, undo) : undefined);
}

function setStatus(title: TitleSummary, status: ListStatus): void {
  const verb = currentEntry(title.id) ? 'Moved' : 'Added';
  writeWithUndo(
    title,
    { op: 'list', payload: { titleId: title.id, status } },
    `${verb} to ${STATUS_NAMES[status]}`,
  );
}

/** Every change to the list. Each shows at once and goes through the write queue. */
export const listActions = {
  add: (title: TitleSummary): void => setStatus(title, 'planned'),

  setStatus,

  rate(title: TitleSummary, rating: number | null): void {
    write(title, { op: 'list', payload: { titleId: title.id, rating } });
  },

  /** Sets progress to `episode`, forward or back. */
  logTo(title: TitleSummary, episode: number): void {
    const change = progressWrite(title.id, currentEntry(title.id), episode);
    const logged = episode === title.episodeCount ? `Finished ${title.name}` : `Logged episode ${episode}`;
    writeWithUndo(title, change, change.op === 'list' ? logged : `Progress set back to ${episode}`);
  },

  rewatch(title: TitleSummary): void {
    const entry = currentEntry(title.id);
    if (entry) writeWithUndo(title, rewatchWrite(title.id, entry), 'Rewatch started');
  },

  /** Asks first. Resolves to whether the title was removed. */
  async remove(title: TitleSummary): Promise<boolean> {
    const agreed = await confirm({
      title: `Remove ${title.name}?`,
      message: 'Its progress and rating are removed too, on all your devices.',
      action: 'Remove',
    });
    if (agreed) write(title, { op: 'remove', payload: { titleId: title.id } });
    return agreed;
  },
};
