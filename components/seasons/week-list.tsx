import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';

import { AdSlot } from '@/components/plan/ad-slot';
import { EmptyState } from '@/components/ui/empty-state';
import { Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { describeWeekday } from '@/utils/date-label.util';
import type { Seasons } from '@/model/seasons/season.model';

import { AiringRow } from './airing-row';

function DayHeading({ day, today }: { day: string; today: string }) {
  const { name, date } = describeWeekday(day, today);
  return (
    <Inline wrap style={styles.heading}>
      <Text variant="heading">{name}</Text>
      <Text variant="small" color="quiet">
        {date}
      </Text>
    </Inline>
  );
}

interface WeekListProps {
  seasons: Seasons;
  onShowUpcoming: () => void;
}

export function WeekList({ seasons: { week, upcoming, timeZone }, onShowUpcoming }: WeekListProps) {
  // The profile's zone is the device's. `localDay` needs an Intl format that Hermes may lack.
  const today = format(new Date(), 'yyyy-MM-dd');
  // A copy kept offline may hold days that are over.
  const rows = week.filter(({ day }) => day >= today).flatMap(({ day, airings }) => [day, ...airings]);
  if (!rows.length) {
    return (
      <EmptyState
        icon="calendar-month"
        title="No air dates this week"
        message="This server's catalogue has no schedule for the next seven days."
        action={upcoming.length ? { label: 'See upcoming premieres', onPress: onShowUpcoming } : undefined}
      />
    );
  }
  return (
    <List
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : `${row.title.id}:${row.firstEpisode}`)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading day={item} today={today} />
        ) : (
          <AiringRow airing={item} timeZone={timeZone} />
        )
      }
      ListFooterComponent={<AdSlot style={styles.ad} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', paddingTop: space.md, paddingBottom: space.xs },
  ad: { marginTop: space.md },
});
