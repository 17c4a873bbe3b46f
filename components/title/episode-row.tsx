import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { TagBadge } from '@/components/tags/tag-badge';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, space } from '@/constants/theme';
import { toggleWatched } from '@/hooks/episode-actions';
import { useColors } from '@/hooks/use-colors';
import { describeEpisode, plainEpisodeName } from '@/components/episode/episode-label.util';
import type { Episode } from '@/model/tags/episode.model';
import { isWorthWatching, TAG_NAMES } from '@/model/tags/tag.util';
import type { TitleDetail } from '@/model/titles/title.model';

interface EpisodeRowProps {
  title: TitleDetail;
  episode: Episode;
  progress: number;
  /** Marks the row that a jump led to. */
  isTarget?: boolean;
}

export function EpisodeRow({ title, episode, progress, isTarget }: EpisodeRowProps) {
  const colors = useColors();
  const { id, number, name, tag } = episode;
  const isWatched = number <= progress;
  const isNext = number === progress + 1;
  const canLog = isWatched || number <= (title.loggableEpisodes ?? Infinity);
  const heading = name ? `${number}. ${name}` : plainEpisodeName(title, number);
  const note = isWorthWatching(episode) ? 'Worth watching' : isNext && episode.aired && 'Up next';
  const detail = note
    ? `${note} · ${describeEpisode({ ...episode, airDate: null })}`
    : describeEpisode(episode);
  return (
    <Inline
      gap="xs"
      style={[
        styles.row,
        { borderColor: isNext ? colors.accent : isTarget ? colors.outline : 'transparent' },
      ]}
    >
      <Touchable
        role="link"
        aria-label={`${name ? 'Episode ' : ''}${heading}, ${detail}, ${TAG_NAMES[tag]}`}
        onPress={() => router.push(`/episode/${id}`)}
        style={styles.link}
      >
        <Column grow style={styles.words}>
          <Text variant="strong" color={isWatched ? 'quiet' : 'text'} numberOfLines={1}>
            {heading}
          </Text>
          <Text variant="small" color={isNext ? 'accent' : 'quiet'} numberOfLines={1}>
            {detail}
          </Text>
        </Column>
        <Column>
          <TagBadge tag={tag} />
        </Column>
      </Touchable>
      <Touchable
        aria-label={
          isWatched ? `Mark unwatched from episode ${number}` : `Watched up to here, episode ${number}`
        }
        disabled={!canLog}
        onPress={() => toggleWatched(title, number, progress)}
        style={styles.check}
      >
        <Icon
          name={isWatched ? 'check-circle' : canLog ? 'radio-button-unchecked' : 'schedule'}
          size={26}
          color={isWatched ? 'accent' : 'outline'}
        />
      </Touchable>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { ...corners.group, borderWidth: 1.5 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 12,
    paddingVertical: space.sm,
  },
  words: { gap: 0 },
  check: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
