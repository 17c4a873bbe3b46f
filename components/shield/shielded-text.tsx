import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useReveal } from '@/hooks/use-shield';
import type { RevealRequest } from '@/model/shield/shield.model';
import { messageOf } from '@/utils/api.util';

interface ShieldedTextProps {
  item: RevealRequest;
  hidden: boolean;
  /** Why it is hidden: "You are at episode 3." */
  reason: string;
  /** What is shown when it is not hidden. */
  children: ReactNode;
}

const NOUNS = { episode: 'summary', synopsis: 'synopsis' } as const;
/** Blank lines stand for the text. They are the same for every item, so not even its length shows. */
const LINE_WIDTHS = ['100%', '92%', '58%'] as const;

function Cover({ item, reason }: Pick<ShieldedTextProps, 'item' | 'reason'>) {
  const colors = useColors();
  const { data, error, isPending, mutate, reset } = useReveal();
  // Screens stay mounted under the next one, so leaving must hide the text again.
  useFocusEffect(useCallback(() => reset, [reset]));
  const noun = NOUNS[item.kind];

  if (data) {
    return (
      <Group>
        <Column aria-live="polite" gap="xs">
          {!!data.name && <Text variant="strong">{data.name}</Text>}
          <Text color={data.text ? 'text' : 'quiet'}>
            {data.text ?? `The catalogue has no ${noun} for this.`}
          </Text>
        </Column>
        <Button compact label="Hide" icon="visibility-off" onPress={reset} style={styles.button} />
      </Group>
    );
  }
  return (
    <Group>
      <Column aria-hidden style={styles.lines}>
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.line, { width, backgroundColor: colors.line }]} />
        ))}
      </Column>
      <Inline>
        <Icon name="shield" size={18} color="accent" />
        <Text variant="strong" style={styles.words}>{`The ${noun} is hidden`}</Text>
      </Inline>
      <Text variant="small" color="quiet">
        {reason}
      </Text>
      {error && <Notice tone="danger" message={messageOf(error)} />}
      <Button
        compact
        label="Reveal"
        icon="visibility"
        busy={isPending}
        accessibilityHint={`Shows this ${noun} once. It may spoil the story.`}
        onPress={() => mutate(item)}
        style={styles.button}
      />
    </Group>
  );
}

/** Story text, or a cover with Reveal in its place. */
export function ShieldedText({ hidden, children, ...cover }: ShieldedTextProps) {
  return hidden ? <Cover key={cover.item.id} {...cover} /> : children;
}

const styles = StyleSheet.create({
  lines: { marginBottom: space.xs },
  line: { ...corners.pill, height: 10 },
  words: { flex: 1 },
  button: { alignSelf: 'flex-start' },
});
