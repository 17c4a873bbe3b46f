import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Poster } from '@/components/ui/poster';
import { Text } from '@/components/ui/text';
import { WatchButton } from '@/components/watch/watch-button';
import type { MoodPick } from '@/model/mood/mood.model';
import { describeTitle } from '@/model/titles/title-label.util';

import { MOOD_LOOKS } from './mood-looks';

export function MoodResult({ pick: { mood, title, comment } }: { pick: MoodPick }) {
  const { name, icon, tone } = MOOD_LOOKS[mood];
  return (
    <>
      <Column style={styles.hero}>
        <Poster title={title} width={148} />
        <Text variant="heading" center>
          {title.name}
        </Text>
        <Text variant="small" color="quiet" center>
          {describeTitle(title)}
        </Text>
        <Inline>
          <Chip label={`${name} pick`} icon={icon} tone={tone} />
        </Inline>
      </Column>
      <Group>
        <Inline gap="xs">
          <Icon name="auto-awesome" size={16} color="accent" />
          <Text variant="label" color="accent">
            Assistant
          </Text>
        </Inline>
        <Text>{comment}</Text>
      </Group>
      <Inline wrap>
        <WatchButton titleId={title.id} variant="filled" style={styles.action} />
        <Button label="Details" onPress={() => router.push(`/title/${title.id}`)} style={styles.action} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  action: { flexGrow: 1 },
});
