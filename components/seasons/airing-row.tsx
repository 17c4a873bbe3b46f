import { ReminderButton, ReminderNote } from '@/components/reminders/reminder-toggle';
import { LogNextButton } from '@/components/today/log-next-button';
import { Chip } from '@/components/ui/chip';
import { TitleRow } from '@/components/ui/title-row';
import { useEntry } from '@/hooks/use-list';
import { useOutlooks } from '@/hooks/use-outlook';
import { describeEpisodes } from '@/model/seasons/airing-label.util';
import type { Airing } from '@/model/seasons/season.model';
import { isBeingWatched } from '@/model/today/following.util';
import { describeTime, deviceDay } from '@/model/time/date-label.util';

export function AiringRow({ airing, day }: { airing: Airing; day: string }) {
  const { title, airsAt, lastEpisode } = airing;
  const entry = useEntry(title.id);
  const { outlookOf, now } = useOutlooks();
  const outlook = entry && isBeingWatched(entry) ? outlookOf(entry) : null;
  const isOut = airsAt ? Date.parse(airsAt) <= now : day <= deviceDay(now);
  const isSeen = !!entry && entry.progress >= (lastEpisode ?? Infinity);
  const controls = (
    <>
      {outlook?.canLog && isOut && !isSeen && <LogNextButton title={title} episode={outlook.next} />}
      <ReminderButton iconOnly title={title} />
    </>
  );
  return (
    <TitleRow
      title={title}
      detail={[airsAt && describeTime(airsAt), describeEpisodes(airing)].filter(Boolean).join(' · ')}
      trailing={controls}
    >
      {isSeen && <Chip label="Watched" icon="check" tone="canon" />}
      {outlook && !isSeen && (
        <Chip label={outlook.next > 1 ? `You're at ${outlook.next - 1}` : 'Watching'} tone="accent" />
      )}
      <ReminderNote titleId={title.id} />
    </TitleRow>
  );
}
