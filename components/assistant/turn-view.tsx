import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { send } from '@/hooks/use-chat';
import { useColors } from '@/hooks/use-colors';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import type { Turn } from '@/utils/assistant/thread-items.util';

import { Bubble, QuestionBubble } from './bubble';

/** A question that has no stored answer, with its answer so far or with what went wrong. */
export function TurnView({ turn: { question, answer, error } }: { turn: Turn }) {
  const colors = useColors();
  // Until a correction lands, the server takes the viewer to be further on than they are.
  const isServerAhead = usePendingWrites().some(
    ({ op }) => op === 'correct' || op === 'remove' || op === 'undo',
  );
  return (
    <View aria-live="polite">
      <QuestionBubble text={question.message} />
      {error ? (
        <View style={styles.failure}>
          <Notice
            tone="danger"
            message={error}
            action={<Button compact variant="danger" label="Retry" onPress={() => void send(question)} />}
          />
        </View>
      ) : (
        <Bubble from="assistant">
          {answer && !isServerAhead ? (
            <Text>{answer}</Text>
          ) : (
            <ActivityIndicator aria-label="Answering" color={colors.accent} />
          )}
        </Bubble>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginVertical: space.xs },
});
