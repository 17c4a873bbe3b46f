import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { CatalogPrompt } from '@/components/catalog/catalog-prompt';
import { AdSlot } from '@/components/plan/ad-slot';
import { Button } from '@/components/ui/button';
import { ChoiceChip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Inline } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useListView } from '@/hooks/use-list';
import { useNow } from '@/hooks/use-now';
import { usePreference } from '@/hooks/use-preference';
import { useRemindedIds } from '@/hooks/use-reminders';
import type { Seasons } from '@/model/seasons/season.model';
import { isMyShow } from '@/model/today/following.util';
import { describeWeekday, deviceDay } from '@/model/time/date-label.util';

import { AiringRow } from './airing-row';
import { weekRows } from './week-rows.util';

interface DayHeadingProps {
  day: string;
  today: string;
  folded: number;
  onUnfold: () => void;
}

function DayHeading({ day, today, folded, onUnfold }: DayHeadingProps) {
  const { name, date } = describeWeekday(day, today);
  return (
    <Inline wrap style={styles.heading}>
      <Inline wrap style={styles.day}>
        <Text variant="heading">{name}</Text>
        <Text variant="small" color="quiet">
          {date}
        </Text>
      </Inline>
      {folded > 0 && (
        <Button
          compact
          variant="plain"
          label={`${folded} more`}
          aria-label={`Show ${folded} more from yesterday`}
          onPress={onUnfold}
          style={styles.more}
        />
      )}
    </Inline>
  );
}

interface WeekListProps {
  seasons: Seasons;
  onShowUpcoming: () => void;
}

export function WeekList({ seasons, onShowUpcoming }: WeekListProps) {
  const today = deviceDay(useNow());
  const [onlyMine, setOnlyMine] = usePreference('only-my-shows', z.boolean(), false);
  const [isYesterdayOpen, setYesterdayOpen] = useState(false);
  const list = useListView(({ view }) => view);
  const reminded = useRemindedIds();
  // A show stays once it has been listed here, though its finale is logged or its reminder is turned off.
  const [kept, setKept] = useState<string[]>([]);
  const isMine = (id: string) => kept.includes(id) || isMyShow(list.entry(id) ?? undefined, reminded.has(id));
  const mine = weekRows(seasons, { today, isMine, onlyMine: true, isYesterdayOpen });
  const all = weekRows(seasons, { today, isMine, onlyMine: false, isYesterdayOpen });
  const mineIds = mine.flatMap((row) => (row.kind === 'airing' ? row.airing.title.id : []));
  if (mineIds.some((id) => !kept.includes(id))) setKept(mineIds);

  const show = (isOnlyMine: boolean) => {
    setKept([]);
    setOnlyMine(isOnlyMine);
  };
  if (!all.length) {
    return (
      <Column grow style={styles.empty}>
        <EmptyState
          icon="calendar-month"
          title="No air dates this week"
          message="This server's catalogue has no schedule for the next seven days."
          action={
            seasons.upcoming.length ? { label: 'See upcoming premieres', onPress: onShowUpcoming } : undefined
          }
        />
        <CatalogPrompt />
      </Column>
    );
  }
  return (
    <>
      <Inline wrap role="radiogroup" aria-label="Shows">
        <ChoiceChip role="radio" label="All shows" selected={!onlyMine} onPress={() => show(false)} />
        <ChoiceChip role="radio" label="My shows" selected={onlyMine} onPress={() => show(true)} />
      </Inline>
      <List
        key={String(onlyMine)}
        data={onlyMine ? mine : all}
        keyExtractor={(row) =>
          row.kind === 'day' ? row.day : `${row.day} ${row.airing.title.id}:${row.airing.firstEpisode}`
        }
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === 'day' ? (
            <DayHeading
              day={item.day}
              today={today}
              folded={item.folded}
              onUnfold={() => setYesterdayOpen(true)}
            />
          ) : (
            <AiringRow airing={item.airing} day={item.day} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar-month"
            title="None of your shows airs this week"
            message="Shows that you watch, or have a reminder for, are listed here."
            action={{ label: 'See all shows', onPress: () => show(false) }}
          />
        }
        ListFooterComponent={<AdSlot style={styles.ad} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: { paddingBottom: space.md },
  heading: { justifyContent: 'space-between', minHeight: 44, rowGap: 0 },
  day: { alignItems: 'baseline', flexShrink: 1 },
  more: { paddingHorizontal: space.xs },
  ad: { marginTop: space.md },
});
