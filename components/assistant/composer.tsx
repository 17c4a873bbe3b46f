import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Inline } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { space } from '@/constants/theme';
import { ask, useTurn } from '@/hooks/use-chat';
import { useOnline } from '@/hooks/use-online';
import { useUsage } from '@/hooks/use-usage';
import { MAX_MESSAGE_LENGTH, type Usage } from '@/model/assistant/assistant.model';

const ABOUT_A_TITLE = ['Where was I?', 'What can I skip?', 'How long is left?', 'What should I watch next?'];
const ABOUT_NOTHING = ['What should I watch next?', 'Suggest a hidden gem', 'Suggest a film'];

function LimitNotice({ usage: { plan, limit, resetsAt } }: { usage: Usage }) {
  const message = `That's all ${limit} for today. More at ${format(resetsAt, 'p')}.`;
  const upgrade = (
    <Button compact role="link" variant="plain" label="Upgrade" onPress={() => router.push('/plan')} />
  );
  return <Notice icon="schedule" message={message} action={plan === 'free' && upgrade} />;
}

export function Composer({ titleId }: { titleId: string | undefined }) {
  const [draft, setDraft] = useState('');
  const online = useOnline();
  const { data: usage } = useUsage();
  const isAnswering = useTurn(({ turn }) => turn !== null && !turn.error);
  const isAtLimit = !!usage && usage.used >= usage.limit;
  const isOpen = online && !isAtLimit;
  const canSend = isOpen && !isAnswering && draft.trim() !== '';

  const submit = () => {
    if (!canSend) return;
    void ask(draft.trim(), titleId);
    setDraft('');
  };

  return (
    <>
      {!online && <Notice icon="cloud-off" tone="neutral" message="You're offline" />}
      {online && isAtLimit && <LimitNotice usage={usage} />}
      {isOpen && !draft && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.suggestions}
        >
          {(titleId ? ABOUT_A_TITLE : ABOUT_NOTHING).map((label) => (
            <Button
              key={label}
              compact
              label={label}
              disabled={isAnswering}
              onPress={() => void ask(label, titleId)}
            />
          ))}
        </ScrollView>
      )}
      <Inline>
        <View style={[styles.field, !isOpen && styles.closed]}>
          <TextField
            hideLabel
            label="Message"
            placeholder="Ask about what you've seen"
            value={draft}
            onChangeText={setDraft}
            editable={isOpen}
            aria-disabled={!isOpen}
            maxLength={MAX_MESSAGE_LENGTH}
            enterKeyHint="send"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={submit}
          />
        </View>
        <IconButton icon="arrow-upward" label="Send" variant="filled" disabled={!canSend} onPress={submit} />
      </Inline>
      {usage?.plan === 'free' && (
        <Text variant="caption" color="quiet" center>
          {`${usage.used} of ${usage.limit} free today`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  suggestions: { gap: space.sm, paddingHorizontal: space.md },
  field: { flex: 1 },
  closed: { opacity: 0.5 },
});
