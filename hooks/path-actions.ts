import { confirm } from '@/components/ui/confirm';
import { closeShieldWrite } from '@/model/list/list-edit.util';
import type { PathNode } from '@/model/paths/path.model';
import { formatRange } from '@/model/tags/episode-range.util';

import { listActions } from './list-actions';
import { currentEntry } from './use-list';

/** Makes a node unwatched. Progress is one number for a title, so it asks if later episodes go with it. */
export async function unmarkNode({ title, from, to }: PathNode): Promise<void> {
  const entry = currentEntry(title.id);
  if (!entry) return;
  const question = {
    title: `Mark ${formatRange({ from, to: entry.furthest })} unwatched?`,
    message: `The later steps of ${title.name} are unmarked too.`,
    action: 'Set back',
  };
  if (entry.furthest > (to ?? Infinity) && !(await confirm(question))) return;
  const progress = from - 1;
  const status = progress ? 'watching' : 'planned';
  const write = closeShieldWrite(title.id, { ...entry, progress, status, onHold: undefined });
  listActions.apply([{ title, write }], progress ? `Progress set back to ${progress}` : 'Moved to Planned');
}
