import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ChatMessage } from '@/model/assistant.model';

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

export function MessageBubble({ message: { role, kind, text, withheld, titles } }: { message: ChatMessage }) {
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
  // An answer has a paragraph of its own for each title that it suggests, after the first.
  const [lead, ...reasons] = titles.length ? text.split('\n\n') : [text];
  return (
    <Bubble from="assistant" wide={titles.length > 0}>
      {kind === 'reminder' && <Chip tone="accent" icon="notifications" label="Reminder" />}
      {withheld && <Chip tone="accent" icon="shield" label="Spoiler shield" />}
      <Text selectable>{kind === 'chat' ? lead : text}</Text>
      {titles.map((title, position) => (
        <TitleRow key={title.id} title={title}>
          {kind === 'chat' && (
            <Text variant="small" color="accent">
              {reasons[position]?.split('\n').slice(1).join('\n')}
            </Text>
          )}
        </TitleRow>
      ))}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...corners.group,
    maxWidth: '90%',
    gap: space.xs,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs },
  wide: { width: '90%' },
});
