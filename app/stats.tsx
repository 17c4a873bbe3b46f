import { router } from 'expo-router';

import { StatsView } from '@/components/stats/stats-view';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useStats } from '@/hooks/use-stats';

export default function StatsScreen() {
  return (
    <Screen title="Stats">
      <QueryView
        query={useStats()}
        empty={{
          when: ({ titles }) => titles === 0,
          icon: 'bar-chart',
          title: 'Nothing to count yet',
          message: 'Log an episode or import your list, and your hours, ratings and genres show here.',
          action: { label: 'Import a list', onPress: () => router.push('/import') },
        }}
      >
        {(stats) => <StatsView stats={stats} />}
      </QueryView>
    </Screen>
  );
}
