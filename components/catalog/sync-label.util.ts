import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { SourceProgress } from '../../model/catalog/catalog.model.ts';

const SOURCE_NAMES = { mal: 'MyAnimeList', jikan: 'The Jikan server' };
const DETAILS = { mal: "Adding sequels and fans' picks", jikan: 'Adding cast and episodes' };

const spelled = (amount: number): string => amount.toLocaleString('en');

export const titleCount = (titles: number): string =>
  `${spelled(titles)} ${titles === 1 ? 'title' : 'titles'}`;

const timeOf = (seconds: number): string =>
  seconds < 60 ? 'under a minute' : `about ${formatDistanceStrict(0, seconds * 1000)}`;

export function headlineOf({ id, stage }: SourceProgress): string {
  if (stage === 'current') return `${SOURCE_NAMES[id]} is synced`;
  return stage === 'details' ? DETAILS[id] : 'Fetching the titles';
}

export function amountLeftOf({ stage, done, total, secondsLeft }: SourceProgress): string {
  if (stage === 'current') return 'New titles and air times come in every day.';
  const count = stage === 'details' ? `${spelled(done)} of ${titleCount(total)}` : `Page ${done + 1}`;
  return secondsLeft === null || stage === 'stalled' ? count : `${count}, ${timeOf(secondsLeft)} left`;
}

export function adviceOf({ stage, neededTitles }: SourceProgress): string | null {
  if (stage === 'current') return null;
  if (stage !== 'details') return 'You can leave this screen. Titles appear as they arrive.';
  const next =
    neededTitles > 0 ? `${titleCount(neededTitles)} that viewers have come across` : 'the best known';
  return `The app is ready to use, and its feed improves as this goes on. Next: ${next}.`;
}

export const pauseOf = ({ id, pauseSeconds }: SourceProgress): string =>
  `${SOURCE_NAMES[id]} asked for a break. The sync goes on in ${timeOf(pauseSeconds)}.`;
