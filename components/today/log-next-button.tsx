import { IconButton } from '@/components/ui/icon-button';
import { listActions } from '@/hooks/list-actions';
import type { TitleSummary } from '@/model/titles/title.model';

interface LogNextButtonProps {
  title: TitleSummary;
  episode: number;
  variant?: 'filled' | 'tinted';
  /** Whether the button will still be in its place after the log. */
  repeatable?: boolean;
  onLog?: () => void;
}

export function LogNextButton({ title, episode, variant = 'tinted', repeatable, onLog }: LogNextButtonProps) {
  const log = () => {
    onLog?.();
    listActions.logTo(title, episode);
  };
  return (
    <IconButton
      icon="plus-one"
      variant={variant}
      label={`Log episode ${episode} of ${title.name}`}
      repeatable={repeatable}
      onPress={log}
    />
  );
}
