import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ChatMessage } from '@/model/assistant/assistant.model';

import { Part } from './answer-parts';

export function Bubble({
  from,
  wide,
  children,
}: {
  from: ChatMessage['role'];
  wide?: boolean;
  children: ReactNode;
}) {
  const colors = useColors();
  const isOwn = from === 'user';
  return (
    <View
      role="group"
      aria-label={isOwn ? 'You' : 'Assistant'}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.theirs,
        wide && styles.wide,
        { backgroundColor: isOwn ? colors.tint : colors.group },
      ]}
    >
      {children}
    </View>
  );
}

export function QuestionBubble({ text }: { text: string }) {
  return (
    <Bubble from="user">
      <Text selectable color="onTint">
        {text}
      </Text>
    </Bubble>
  );
}

interface MessageBubbleProps {
  message: ChatMessage;
  /** The title that the chat is about now. An answer from the chat about another one names it. */
  titleId: string | undefined;
}

export function MessageBubble({ message, titleId }: MessageBubbleProps) {
  const { role, kind, text, parts, subject, titles } = message;
  if (role === 'user') return <QuestionBubble text={text ?? ''} />;
  if (text === null) {
    return (
      <Bubble from="assistant">
        <Chip tone="accent" icon="shield" label="Hidden" />
        <Text variant="small" color="quiet">
          This answer was given further on than you are now. It returns when you get there.
        </Text>
      </Bubble>
    );
  }
  const isWide = parts.some(({ type }) => type !== 'text' && type !== 'suggestions');
  return (
    <Bubble from="assistant" wide={isWide}>
      {kind === 'reminder' && <Chip tone="accent" icon="notifications" label="Reminder" />}
      {parts.map((part, position) => (
        <Part key={position} part={part} message={message} />
      ))}
      {/* At the foot, because the thread opens at its end. */}
      {subject && subject.id !== titleId && !titles.length && (
        <Text variant="caption" color="quiet">{`From the chat about ${subject.name}`}</Text>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...corners.group,
    maxWidth: '90%',
    gap: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
  wide: { alignSelf: 'stretch', maxWidth: '100%' },
});
