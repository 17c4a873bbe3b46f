import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EntrySheet } from '@/components/library/entry-sheet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Text } from '@/components/ui/text';
import { listActions } from '@/hooks/list-actions';
import type { Viewing } from '@/hooks/use-episodes';
import { describeProgress } from '@/components/library/library.util';
import { SHELF_NAMES, shelfOf } from '@/model/list/shelf.util';
import { describeTitle } from '@/model/titles/title-label.util';

const SHOWN_GENRES = 4;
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
    <Inline gap="md" style={styles.hero}>
      <Poster title={title} width={100} />
      <Column grow style={styles.side}>
        <Column gap="xs">
          {!!facts && <Text variant="label">{facts}</Text>}
          {title.genres.length > 0 && (
            <Text variant="small" color="quiet" numberOfLines={2}>
              {title.genres.slice(0, SHOWN_GENRES).join(', ')}
            </Text>
          )}
          {title.score !== null && (
            <Inline gap="xs">
              <Icon name="star" size={16} color="mixed" />
              <Text variant="small" color="quiet">{`${title.score.toFixed(1)} on average`}</Text>
            </Inline>
          )}
        </Column>
        {standing ? (
          <Button
            compact
            variant="neutral"
            label={standing.filter(Boolean).join(' · ')}
            accessibilityHint="Changes the status and progress"
            icon="edit"
            onPress={() => setEditing(true)}
            style={styles.button}
          />
        ) : (
          <Button compact label="Add to list" icon="add" onPress={() => listActions.add(title)} />
        )}
      </Column>
      {isEditing && <EntrySheet title={title} onClose={() => setEditing(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'stretch' },
  side: { justifyContent: 'space-between' },
  button: { paddingHorizontal: 10 },
});
