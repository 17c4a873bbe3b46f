import { SERVICE_NAMES, type ImportJob } from '../../model/import/import.model.ts';
import { countOf } from '../../model/titles/title-label.util.ts';

export const isUnderWay = (job: Pick<ImportJob, 'state'> | null | undefined): boolean =>
  job?.state === 'queued' || job?.state === 'running';

export function headlineOf(job: ImportJob): string {
  const isRestore = job.source === 'backup';
  const name = isRestore ? 'Restore' : 'Import';
  if (!isUnderWay(job)) return `${name} ${job.state}`;
  if (job.retryAt) return `${name} waiting`;
  if (job.source === 'backup') return 'Restoring your backup';
  return `Importing from ${job.source === 'file' ? 'your file' : SERVICE_NAMES[job.source]}`;
}

function tallyOf({ source, imported, skipped }: ImportJob): string {
  const added = `${countOf(imported, 'title')} ${source === 'backup' ? 'restored' : 'imported'}`;
  return skipped ? `${added}, ${skipped.toLocaleString('en')} skipped` : added;
}

/** One line on where a job stands. */
export function detailOf(job: ImportJob): string {
  const handled = job.imported + job.skipped;
  if (job.error) return job.state === 'failed' && handled ? `${job.error} ${tallyOf(job)}.` : job.error;
  if (job.state === 'done') return job.found ? tallyOf(job) : 'That list is empty';
  if (job.progress !== null) return `${handled.toLocaleString('en')} of ${countOf(job.found, 'title')}`;
  return job.found ? `${countOf(job.found, 'title')} found so far` : 'Reading your list';
}
