import { ReminderButton, ReminderNote } from '@/components/reminders/reminder-toggle';
import { Chip } from '@/components/ui/chip';
import { TitleRow } from '@/components/ui/title-row';
import { useEntry } from '@/hooks/use-list';
import type { Airing } from '@/model/seasons/season.model';

function describeEpisodes({ firstEpisode, lastEpisode }: Airing): string {
  if (firstEpisode !== lastEpisode) return `Episodes ${firstEpisode}–${lastEpisode}`;
  return firstEpisode === 1 ? 'Premiere' : `Episode ${firstEpisode}`;
}

export function AiringRow({ airing, timeZone }: { airing: Airing; timeZone: string }) {
  const { title, airsAt } = airing;
  const isWatching = useEntry(title.id)?.status === 'watching';
  const time = airsAt && new Date(airsAt).toLocaleTimeString(undefined, { timeZone, timeStyle: 'short' });
  return (
    <TitleRow
      title={title}
      detail={[time, describeEpisodes(airing)].filter(Boolean).join(' · ')}
      trailing={<ReminderButton iconOnly title={title} />}
    >
      {isWatching && <Chip label="Watching" tone="accent" />}
      <ReminderNote titleId={title.id} />
    </TitleRow>
  );
}
