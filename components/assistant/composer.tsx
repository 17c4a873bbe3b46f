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
import { ask } from '@/hooks/use-chat';
import { useOnline } from '@/hooks/use-online';
import { useUsage } from '@/hooks/use-usage';
import { MAX_MESSAGE_LENGTH, type Usage } from '@/model/assistant/assistant.model';

const ABOUT_A_TITLE = [
  'Where was I?',
  'What can I skip?',
  'How long is left?',
  'What should I watch next?',
  'Log the next episode',
  'What airs this week?',
];
const ABOUT_NOTHING = [
  'What should I watch next?',
  'Suggest a hidden gem',
  'Suggest a film',
  'What airs this week?',
];

function LimitNotice({ usage: { plan, limit, resetsAt } }: { usage: Usage }) {
  const message = `That's all ${limit} for today. More at ${format(resetsAt, 'p')}.`;
  const upgrade = (
    <Button compact role="link" variant="plain" label="Upgrade" onPress={() => router.push('/plan')} />
  );
  return <Notice icon="schedule" message={message} action={plan === 'free' && upgrade} />;
}

interface ComposerProps {
  titleId: string | undefined;
  isAnswering: boolean;
  /** What the last answer suggests. It stands before the usual questions. */
  suggested: string[];
}

export function Composer({ titleId, isAnswering, suggested }: ComposerProps) {
  const [draft, setDraft] = useState('');
  const online = useOnline();
  const { data: usage } = useUsage();
  // The last message may yet fail and be given back.
  const isAtLimit = !isAnswering && !!usage && usage.used >= usage.limit;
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
          key={suggested[0]}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.strip}
          contentContainerStyle={styles.suggestions}
        >
          {[...new Set([...suggested, ...(titleId ? ABOUT_A_TITLE : ABOUT_NOTHING)])].map((label) => (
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
            placeholder="Ask, or log an episode"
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
