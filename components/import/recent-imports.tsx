import { format } from 'date-fns/format';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useUndoJob } from '@/hooks/use-import';
import { useOnline } from '@/hooks/use-online';
import type { ImportJob, ImportOverview } from '@/model/import/import.model';
import { isUnderWay, kindOf, sourceOf, tallyOf } from '@/utils/import/import-label.util';

/** The week's imports and restores, each with its Undo. */
export function RecentImports({ job: latest, undoable, onUndo }: ImportOverview & { onUndo: () => void }) {
  const undo = useUndoJob();
  const online = useOnline();
  if (!undoable.length) return null;

  async function ask(job: ImportJob) {
    const agreed = await confirm({
      title: `Undo this ${kindOf(job)}?`,
      message:
        'What it added is removed, and what it changed goes back. Edits that you have made since stay.',
      action: `Undo ${kindOf(job)}`,
    });
    if (agreed) undo.mutate(job, { onSuccess: onUndo });
  }

  return (
    <Group rows title="Recent imports" footnote="Each can be undone for a week.">
      {undoable.map((job) => {
        const when = format(new Date(job.createdAt), 'EEE d MMM, HH:mm');
        return (
          <Row
            key={job.id}
            label={sourceOf(job)}
            detail={`${when}\n${tallyOf(job)}`.trim()}
            trailing={
              <Button
                compact
                label="Undo"
                aria-label={`Undo the ${kindOf(job)} of ${when}`}
                disabled={!online || undo.isPending || isUnderWay(latest)}
                onPress={() => ask(job)}
              />
            }
          />
        );
      })}
    </Group>
  );
}
