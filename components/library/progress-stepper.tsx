import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { readProgress } from '@/components/library/library.util';
import { useAnnouncement } from '@/hooks/use-announcement';

interface ProgressStepperProps {
  progress: number;
  last: number;
  /** Whether a step short of the last episode leaves the sheet as it is. */
  isSteady: boolean;
  /** What is typed and not yet saved. */
  draft: string | null;
  onDraft: (draft: string) => void;
  onChange: (progress: number) => void;
}

export function ProgressStepper({
  progress,
  last,
  isSteady,
  draft,
  onDraft,
  onChange,
}: ProgressStepperProps) {
  const text = draft ?? String(progress);
  const typed = readProgress(text, last);
  useAnnouncement(typed.error);
  const shown = typed.progress ?? progress;
  return (
    <Column gap="xs">
      <Inline>
        <IconButton
          icon="remove"
          variant="tinted"
          label="One episode back"
          disabled={shown <= 0}
          repeatable={isSteady}
          onPress={() => onChange(shown - 1)}
        />
        <Column grow>
          <TextField
            hideLabel
            label="Episodes watched"
            value={text}
            onChangeText={onDraft}
            onSubmitEditing={() => onChange(shown)}
            inputMode="numeric"
            maxLength={5}
            selectTextOnFocus
            style={styles.number}
          />
        </Column>
        <IconButton
          icon="add"
          variant="tinted"
          label="One episode on"
          disabled={shown >= last}
          repeatable={isSteady && shown + 1 < last}
          onPress={() => onChange(shown + 1)}
        />
      </Inline>
      {typed.error && (
        <Text role="alert" variant="small" color="danger" center>
          {typed.error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: { textAlign: 'center', fontSize: 20, fontWeight: '700' },
});
