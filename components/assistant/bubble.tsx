import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { ChatMessage } from '@/model/assistant/assistant.model';
import { readPicks } from './picks.util';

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

const EPISODE_HEADING = /^(Episode \d+(?:, “.*?”)?): (.*)$/s;

/** An answer's paragraphs. One that quotes an episode gets the episode as its heading. */
export function Paragraphs({ text }: { text: string }) {
  return text.split('\n\n').map((paragraph, position) => {
    const [, heading, body = paragraph] = EPISODE_HEADING.exec(paragraph) ?? [];
    return (
      <View key={position}>
        {!!heading && (
          <Text variant="label" color="accent">
            {heading}
          </Text>
        )}
        <Text selectable>{body}</Text>
      </View>
    );
  });
}

interface MessageBubbleProps {
  message: ChatMessage;
  /** The title that the chat is about now. An answer from the chat about another one names it. */
  titleId: string | undefined;
}

export function MessageBubble({ message, titleId }: MessageBubbleProps) {
  const { role, kind, text, withheld, subject, titles } = message;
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
  const { lead, reasons } = kind === 'chat' && titles.length ? readPicks(text) : { lead: text, reasons: [] };
  return (
    <Bubble from="assistant" wide={titles.length > 0}>
      {kind === 'reminder' && <Chip tone="accent" icon="notifications" label="Reminder" />}
      {withheld && <Chip tone="accent" icon="shield" label="Spoiler shield" />}
      <Paragraphs text={lead} />
      {titles.map((title, position) => (
        <View key={title.id}>
          <TitleRow title={title} />
          <Inline wrap gap="xs">
            {reasons[position]?.map((reason) => (
              <Chip key={reason} tone="accent" label={reason} />
            ))}
          </Inline>
        </View>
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
