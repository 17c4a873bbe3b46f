import { CatalogPrompt } from '@/components/catalog/catalog-prompt';
import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { useImportForm } from '@/hooks/use-import-form';
import { useOnline } from '@/hooks/use-online';
import { isUnderWay, kindOf, skippedMuch } from '@/utils/import/import-label.util';
import type { ImportOverview } from '@/model/import/import.model';

import { ExportFileButton } from './export-file-button';
import { UsernameField } from './import-field';
import { ImportStatus } from './import-status';
import { KeptTitles } from './kept-titles';
import { UndoJobButton } from './recent-imports';

/** The latest job with its notes, and the ways to start another. */
export function ImportSources({ services, job, undoable }: ImportOverview) {
  const form = useImportForm();
  const online = useOnline();
  const canStart = online && !isUnderWay(job) && !!form.username.trim();
  return (
    <>
      {!online && (
        <Notice
          tone="mixed"
          icon="cloud-off"
          message="You're offline. Imports and backups need a connection."
        />
      )}
      <ImportStatus linked={false} />
      {job && job.id === undoable[0]?.id && (
        <UndoJobButton job={job} icon="replay" variant="neutral" label={`Undo this ${kindOf(job)}`} />
      )}
      {job?.state === 'done' && skippedMuch(job) && <CatalogPrompt />}
      {!!job?.warning && <Notice tone="mixed" message={job.warning} />}
      {undoable[0] && !isUnderWay(job) && <KeptTitles job={undoable[0]} />}
      {services.length > 0 && (
        <Group title="By username">
          <UsernameField
            form={form}
            hint="The list must be public. An import never lowers your progress."
            onSubmit={() => canStart && void form.submit()}
          />
          <Button
            label="Import"
            variant="filled"
            busy={form.busy}
            disabled={!canStart}
            onPress={form.submit}
          />
        </Group>
      )}
      <Group
        title="From a file"
        footnote={
          services.includes('mal')
            ? undefined
            : 'This server is not set up for MyAnimeList usernames. The file works without that.'
        }
      >
        <ExportFileButton
          isMain={!services.length}
          hint="On MyAnimeList, open your anime list and choose Export. Pick the .xml.gz or .xml file here. Private lists work too."
        />
      </Group>
    </>
  );
}
