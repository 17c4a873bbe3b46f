import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-chat';
import { messageOf } from '@/utils/api.util';

/** Stands for a model's own words on the story, and fetches them when the viewer asks. */
export function WithheldPart({ messageId, note }: { messageId: number; note: string }) {
  const { data, error, isPending, mutate, reset } = useWording();
  // Tabs stay mounted, so leaving must hide the words again.
  useFocusEffect(useCallback(() => reset, [reset]));
  return (
    <Column aria-live="polite">
      <Inline>
        <Icon name="shield" size={18} color="accent" />
        <Text variant="small" color="quiet" style={styles.note}>
          {data ? 'My own words. They may spoil, or be wrong.' : note}
        </Text>
        <Button
          compact
          label={data ? 'Hide' : 'Reveal'}
          busy={isPending}
          accessibilityHint={data ? undefined : 'Shows them once. They may spoil the story.'}
          onPress={data ? reset : () => mutate(messageId)}
        />
      </Inline>
      {data && <Text selectable>{data.text}</Text>}
      {error && <Notice tone="danger" message={messageOf(error)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
