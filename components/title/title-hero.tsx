import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BrowseChip } from '@/components/browse/browse-chip';
import { EntrySheet } from '@/components/library/entry-sheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { groundOf, Poster } from '@/components/ui/poster';
import { PosterBackdrop } from '@/components/ui/poster-backdrop';
import { Strip } from '@/components/ui/shelf';
import { Text } from '@/components/ui/text';
import { corners } from '@/constants/theme';
import { listActions } from '@/hooks/list-actions';
import type { Viewing } from '@/hooks/use-episodes';
import { describeProgress } from '@/components/library/library.util';
import { SHELF_NAMES, shelfOf } from '@/model/list/shelf.util';
import { describeTitle } from '@/model/titles/title-label.util';

const AIRING_NAMES = { airing: 'Airing', upcoming: 'Upcoming', finished: null };

export function TitleHero({ viewing: { title, entry, progress } }: { viewing: Viewing }) {
  const [isEditing, setEditing] = useState(false);
  const facts = [describeTitle(title), title.status && AIRING_NAMES[title.status]]
    .filter(Boolean)
    .join(' · ');
  const standing = entry && [
    SHELF_NAMES[shelfOf(entry)],
    progress > 0 && title.episodeCount !== 1 && describeProgress(progress, title),
  ];
  return (
    <Column gap="xs">
      <Inline style={[styles.hero, { backgroundColor: groundOf(title.id)[1] }]}>
        <PosterBackdrop title={title} />
        <Poster title={title} width={108} style={styles.poster} />
        <Column grow style={styles.side}>
          <Column gap="xs">
            {title.score !== null && (
              <Inline gap="xs">
                <Icon name="star" size={20} color="starOnArt" />
                <Text
                  variant="strong"
                  color="onArt"
                  style={styles.score}
                >{`${title.score.toFixed(1)} on average`}</Text>
              </Inline>
            )}
            {!!facts && (
              <Text variant="label" color="onArt">
                {facts}
              </Text>
            )}
          </Column>
          {standing ? (
            <Button
              compact
              variant="filledOnArt"
              label={standing.filter(Boolean).join(' · ')}
              accessibilityHint="Changes the status and progress"
              icon="edit"
              onPress={() => setEditing(true)}
              style={styles.button}
            />
          ) : (
            <Button
              compact
              variant="filledOnArt"
              label="Add to list"
              icon="add"
              onPress={() => listActions.add(title)}
            />
          )}
        </Column>
      </Inline>
      {title.genres.length > 0 && (
        <Strip>
          {[...new Set(title.genres)].map((genre) => (
            <BrowseChip key={genre} filters={{ genre }} />
          ))}
        </Strip>
      )}
      {isEditing && <EntrySheet title={title} onClose={() => setEditing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { ...corners.group, overflow: 'hidden', alignItems: 'stretch', gap: 0 },
  poster: { borderRadius: 0, height: 'auto', minHeight: 153 },
  side: { justifyContent: 'space-between', padding: 10, paddingLeft: 12 },
  score: { flexShrink: 1 },
  button: { paddingHorizontal: 8 },
});
