import { useLocalSearchParams } from 'expo-router';

import { EpisodePage } from '@/components/episode/episode-page';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { goBack, Screen } from '@/components/ui/screen';
import { useViewing } from '@/hooks/use-episodes';
import { parseEpisodeId } from '@/model/titles/title.util';

const missing = (
  <EmptyState icon="search" title="There is no such episode" action={{ label: 'Go back', onPress: goBack }} />
);

function EpisodeOfTitle({ titleId, number }: { titleId: string; number: number }) {
  const viewing = useViewing(titleId);
  const episode = viewing.data?.episodes.at(number - 1);
  if (viewing.data && episode) return <EpisodePage viewing={viewing.data} episode={episode} />;
  return (
    <Screen>
      <QueryView query={viewing}>{() => missing}</QueryView>
    </Screen>
  );
}

export default function EpisodeScreen() {
  const place = parseEpisodeId(useLocalSearchParams<{ id: string }>().id);
  return place ? <EpisodeOfTitle {...place} /> : <Screen>{missing}</Screen>;
}
