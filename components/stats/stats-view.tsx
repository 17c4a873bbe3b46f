import { StyleSheet } from 'react-native';

import { Group } from '@/components/ui/group';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Stats } from '@/model/list/stats.model';
import { formatDuration } from '@/model/tags/time-to-finish.util';
import { countOf } from '@/model/titles/title-label.util';

import { BarChart } from './bar-chart';
import { ColumnChart } from './column-chart';

const numberOf = (value: number): string => value.toLocaleString('en');

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="heading" role={undefined} color="accent">
        {value}
      </Text>
      <Text variant="small" color="quiet">
        {label}
      </Text>
    </Column>
  );
}

export function StatsView({ stats }: { stats: Stats }) {
  const { minutes, fillerSkipped, meanRating, years } = stats;
  const peak = years.reduce((best, year) => (year.value >= (best?.value ?? 0) ? year : best), years[0]);
  const hours = minutes < 6000 ? formatDuration(minutes) : `${numberOf(Math.round(minutes / 60))}h`;
  return (
    <>
      <Group
        footnote={stats.isEstimate ? 'Where an episode has no known length, it is estimated.' : undefined}
      >
        <Inline wrap style={styles.figures}>
          <Figure value={hours} label="watched" />
          <Figure value={numberOf(stats.episodes)} label={stats.episodes === 1 ? 'episode' : 'episodes'} />
          <Figure value={numberOf(stats.completed)} label={`completed, of ${numberOf(stats.titles)}`} />
          <Figure value={meanRating?.toFixed(1) ?? '–'} label="mean rating" />
        </Inline>
      </Group>
      {stats.longest.length > 0 && (
        <Group title="Most hours">
          <BarChart bars={stats.longest} describe={formatDuration} />
        </Group>
      )}
      <Group title="Filler skipped">
        <Text
          variant={fillerSkipped.episodes ? 'strong' : 'small'}
          color={fillerSkipped.episodes ? 'text' : 'quiet'}
        >
          {fillerSkipped.episodes
            ? `${countOf(fillerSkipped.episodes, 'episode')}, ${formatDuration(fillerSkipped.minutes)} saved`
            : "None yet. Filler counts here when you skip it on a title's page."}
        </Text>
        <BarChart bars={fillerSkipped.titles} describe={numberOf} color="canonBar" />
      </Group>
      {meanRating !== null && (
        <Group title="Ratings">
          <ColumnChart name="Titles by your rating" bars={stats.ratings} />
        </Group>
      )}
      {stats.genres.length > 0 && (
        <Group title="Genres">
          <BarChart bars={stats.genres} describe={numberOf} />
        </Group>
      )}
      {peak && (
        <Group
          title="Years"
          footnote={`By year of release. Your top year is ${peak.label}, with ${countOf(peak.value, 'title')}.`}
        >
          <ColumnChart name="Titles by year of release" bars={years} />
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: 16, alignItems: 'flex-start' },
  figure: { flexBasis: '45%', flexGrow: 1, gap: 0 },
});
