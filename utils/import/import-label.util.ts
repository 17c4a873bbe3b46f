import { SERVICE_NAMES, type ImportJob } from '../../model/import/import.model.ts';
import { countOf } from '../../model/titles/title-label.util.ts';

/** An import that skipped more than this share of its list is a warning. */
const MUCH_SKIPPED = 0.1;

export const isUnderWay = (job: Pick<ImportJob, 'state'> | null | undefined): boolean =>
  job?.state === 'queued' || job?.state === 'running';

export const skippedMuch = ({ skipped, found }: ImportJob): boolean => skipped > found * MUCH_SKIPPED;

export function kindOf({ source }: ImportJob): 'import' | 'restore' | 'undo' {
  if (source === 'undo') return 'undo';
  return source === 'backup' ? 'restore' : 'import';
}

const KIND_NAMES = { import: 'Import', restore: 'Restore', undo: 'Undo' };

export function headlineOf(job: ImportJob): string {
  const name = KIND_NAMES[kindOf(job)];
  if (!isUnderWay(job)) return `${name} ${job.state}`;
  if (job.retryAt) return `${name} waiting`;
  if (job.source === 'undo') return 'Undoing';
  if (job.source === 'backup') return 'Restoring your backup';
  return `Importing from ${job.source === 'file' ? 'your file' : SERVICE_NAMES[job.source]}`;
}

/** Names a job among the others of the week. */
export function sourceOf({ source, username }: ImportJob): string {
  if (source === 'mal' || source === 'anilist') return `${username} on ${SERVICE_NAMES[source]}`;
  return source === 'backup' ? 'A backup' : 'An export file';
}

/** "504 titles added, 160 changed, 3 kept as they were". Empty if the job has handled nothing. */
export function tallyOf({ imported, added, changed, kept, skipped }: ImportJob): string {
  const counts = [
    [added, 'added'],
    [changed, 'changed'],
    [kept, 'kept as you had it'],
    [imported - added - changed - kept, 'already here'],
    [skipped, 'skipped'],
  ] as const;
  return counts
    .filter(([count]) => count > 0)
    .map(([count, words], index) => {
      const number = index ? count.toLocaleString('en') : countOf(count, 'title');
      return `${number} ${count > 1 ? words.replace(/ it$/, ' them') : words}`;
    })
    .join(', ');
}

/** One line on where a job stands. */
export function detailOf(job: ImportJob): string {
  const tally = tallyOf(job);
  if (job.error) return job.state === 'failed' && tally ? `${job.error} ${tally}.` : job.error;
  if (job.source === 'undo')
    return isUnderWay(job)
      ? 'Putting your list back'
      : 'Your list is back, with the edits that you made since';
  if (job.state === 'stopped') return tally || 'Nothing was changed';
  if (job.state === 'done') return tally || 'That list is empty';
  if (job.progress !== null)
    return `${(job.imported + job.skipped).toLocaleString('en')} of ${countOf(job.found, 'title')}`;
  return job.found ? `${countOf(job.found, 'title')} found so far` : 'Reading your list';
}
