import { useState } from 'react';

import { RemindersSheet } from '@/components/reminders/reminders-sheet';
import { ComingConventions } from '@/components/seasons/coming-conventions';
import { UpcomingList } from '@/components/seasons/upcoming-list';
import { WeekList } from '@/components/seasons/week-list';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSeasons } from '@/hooks/use-seasons';

const SEGMENTS = [
  { value: 'week', label: 'This week' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'conventions', label: 'Conventions' },
] as const;

export default function SeasonsScreen() {
  const query = useSeasons();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]['value']>('week');
  const [isSettingReminders, setSettingReminders] = useState(false);
  const reminders = (
    <IconButton icon="notifications" label="Reminders" onPress={() => setSettingReminders(true)} />
  );
  return (
    <Screen title="Seasons" scroll={false} actions={reminders}>
      <SegmentedControl label="Seasons" options={SEGMENTS} value={segment} onChange={setSegment} />
      <QueryView query={query}>
        {(seasons) => (
          <>
            {segment === 'week' && (
              <WeekList seasons={seasons} onShowUpcoming={() => setSegment('upcoming')} />
            )}
            {segment === 'upcoming' && <UpcomingList premieres={seasons.upcoming} />}
            {segment === 'conventions' && <ComingConventions conventions={seasons.conventions} />}
          </>
        )}
      </QueryView>
      {isSettingReminders && <RemindersSheet onClose={() => setSettingReminders(false)} />}
    </Screen>
  );
}
