import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TitleRow } from '@/components/ui/title-row';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { AnswerPart, LinkTarget } from '@/model/assistant/answer-part.model';
import type { ChatMessage } from '@/model/assistant/assistant.model';
import { openLink } from '@/utils/open-link.util';
import { showToast } from '@/utils/toast.util';

import { ChangePart } from './change-part';
import { WithheldPart } from './withheld-part';

function follow(target: LinkTarget): void {
  if (target.to === 'stream') openLink(target.url).catch(() => showToast("Couldn't open that service."));
  else router.navigate(target.to === 'path' ? `/path/${target.titleId}` : `/${target.to}`);
}

function Quote({ source, text }: { source: string; text: string }) {
  const colors = useColors();
  return (
    <View style={[styles.quote, { borderColor: colors.accent }]}>
      <Text variant="label" color="accent">
        {source}
      </Text>
      {!!text && <Text selectable>{text}</Text>}
    </View>
  );
}

export function Part({ part, message }: { part: AnswerPart; message: ChatMessage }) {
  switch (part.type) {
    case 'text':
      return <Text selectable>{part.text}</Text>;
    case 'quote':
      return <Quote {...part} />;
    case 'card':
      return (
        <TitleRow title={part.title} detail={part.detail}>
          {!!part.reasons?.length && (
            <Inline wrap gap="xs">
              {part.reasons.map((reason) => (
                <Chip key={reason} tone="accent" label={reason} />
              ))}
            </Inline>
          )}
        </TitleRow>
      );
    case 'link':
      return (
        <Button
          compact
          role="link"
          label={part.label}
          onPress={() => follow(part.target)}
          style={styles.button}
        />
      );
    case 'change':
      return <ChangePart {...part} madeAt={message.createdAt} />;
    case 'withheld':
      return <WithheldPart key={message.id} messageId={message.id} note={part.text} />;
    case 'suggestions':
      // They stand above the input, for as long as this is the last message.
      return null;
  }
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingLeft: space.sm + space.xs },
  button: { alignSelf: 'flex-start' },
});
