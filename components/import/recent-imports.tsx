import { format } from 'date-fns/format';
import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useUndoJob } from '@/hooks/use-import';
import { useOnline } from '@/hooks/use-online';
import type { ImportJob, ImportOverview } from '@/model/import/import.model';
import { isUnderWay, kindOf, sourceOf, tallyOf } from '@/utils/import/import-label.util';

type UndoButtonProps = { job: ImportJob; onUndo?: () => void } & ComponentProps<typeof Button>;

/** Asks, then takes a job back. */
export function UndoJobButton({ job, onUndo, disabled, ...button }: UndoButtonProps) {
  const undo = useUndoJob();
  const online = useOnline();
  async function ask() {
    const agreed = await confirm({
      title: `Undo this ${kindOf(job)}?`,
      message:
        'What it added is removed, and what it changed goes back. Edits that you have made since stay.',
      action: `Undo ${kindOf(job)}`,
    });
    if (agreed) undo.mutate(job, { onSuccess: onUndo });
  }
  return <Button compact disabled={disabled || !online || undo.isPending} onPress={ask} {...button} />;
}

/** The week's imports and restores, each with its Undo, but for the one whose status shows. */
export function RecentImports({ job: latest, undoable, onUndo }: ImportOverview & { onUndo: () => void }) {
  const earlier = undoable.filter(({ id }) => id !== latest?.id);
  if (!earlier.length) return null;
  return (
    <Group rows title="Earlier imports" footnote="Each can be undone for a week.">
      {earlier.map((job) => {
        const when = format(new Date(job.createdAt), 'EEE d MMM, HH:mm');
        return (
          <Row
            key={job.id}
            label={sourceOf(job)}
            detail={`${when}\n${tallyOf(job)}`.trim()}
            trailing={
              <UndoJobButton
                job={job}
                label="Undo"
                aria-label={`Undo the ${kindOf(job)} of ${when}`}
                disabled={isUnderWay(latest)}
                onUndo={onUndo}
              />
            }
          />
        );
      })}
    </Group>
  );
}
