import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { listActions } from '@/hooks/list-actions';
import type { Viewing } from '@/hooks/use-episodes';
import { nextStepOf } from '@/components/title/next-step.util';

interface NextStepButtonProps {
  viewing: Viewing;
  /** Gets the episode that is next after the step. */
  onMoved: (next: number) => void;
}

export function NextStepButton({ viewing: { title, entry }, onMoved }: NextStepButtonProps) {
  const step = nextStepOf(title, entry);

  function take() {
    if (step.kind === 'complete') return listActions.setStatus(title, 'completed');
    if (step.kind === 'log') listActions.logTo(title, step.episode);
    else listActions.rewatch(title);
    onMoved(step.kind === 'log' ? step.episode + 1 : 1);
  }

  return (
    <Button
      variant={step.kind === 'rewatch' ? 'neutral' : 'filled'}
      icon={step.kind === 'rewatch' ? 'replay' : undefined}
      label={step.label}
      disabled={step.kind === 'wait'}
      onPress={take}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 12 },
});
