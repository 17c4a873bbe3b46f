import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EntryRating } from '@/components/rating/entry-rating';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import type { Viewing } from '@/hooks/use-episodes';
import { useProfile } from '@/hooks/use-profile';

import { EpisodeRow } from './episode-row';
import { Section } from './section';
import { TimeCard } from './time-card';
import { TitleCredits } from './title-credits';
import { TitleHero } from './title-hero';
import { TitleLinks } from './title-links';
import { RelatedShelf, SimilarShelf } from './title-shelves';
import { TitleSynopsis } from './title-synopsis';

const COMING_EPISODES = 3;

function ComingEpisodes({ viewing: { title, episodes, progress } }: { viewing: Viewing }) {
  // A lone episode has no tab, so it stays here once watched.
  const isLone = episodes.length === 1;
  const coming = isLone ? episodes : episodes.slice(progress, progress + COMING_EPISODES);
  if (!coming.length) return null;
  return (
    <Section heading={isLone ? 'Canon or filler' : 'Next episodes'}>
      <View>
        {coming.map((episode) => (
          <EpisodeRow key={episode.id} title={title} episode={episode} progress={progress} />
        ))}
      </View>
    </Section>
  );
}

interface OverviewTabProps {
  viewing: Viewing;
  onJump: (episode: number) => void;
}

export function OverviewTab({ viewing, onJump }: OverviewTabProps) {
  const { title, episodes } = viewing;
  const isCurator = useProfile().data?.isCurator;
  const hasAired = title.loggableEpisodes !== 0;
  return (
    <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.content}>
      <TitleHero viewing={viewing} />
      {episodes.length > 0 && <TimeCard viewing={viewing} onJump={onJump} />}
      {!episodes.length && hasAired && (
        <Notice message="Its episodes are not listed yet. Each shows here once you log it." />
      )}
      <TitleLinks title={title} />
      <Section heading="Synopsis">
        <TitleSynopsis title={title} />
      </Section>
      <ComingEpisodes viewing={viewing} />
      {hasAired && (
        <Section heading="Your rating">
          <EntryRating title={title} />
        </Section>
      )}
      <RelatedShelf titleId={title.id} />
      <SimilarShelf titleId={title.id} />
      <TitleCredits title={title} />
      {isCurator && (
        <Button
          compact
          variant="neutral"
          icon="edit"
          label="Curate tags"
          onPress={() => router.push(`/curator/tags?titleId=${title.id}`)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Out to the panel's edges, where the scroll bar belongs.
  scroller: { marginHorizontal: -space.md },
  content: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.sm },
});
