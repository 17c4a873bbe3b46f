import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useHasReminder, useReminder, useReminderObstacle, type Obstacle } from '@/hooks/use-reminders';
import { reminderKindFor } from '@/model/reminders/reminder.util';
import type { TitleSummary } from '@/model/titles/title.model';

const OBSTACLES = {
  denied: 'Enable notifications in Settings',
  muted: "Reminders are muted in the assistant's settings",
};

const useCanRemind = (title: TitleSummary) => reminderKindFor(title, new Date(useNow())) !== null;

/** The switch alone, for a row that shows `ReminderNote` elsewhere. */
export function ReminderButton({ title, iconOnly }: { title: TitleSummary; iconOnly?: boolean }) {
  const { isOn, toggle } = useReminder(title.id);
  if (!useCanRemind(title)) return null;
  const label = `Remind me of ${title.name}`;
  const shared = {
    role: 'switch',
    'aria-checked': isOn,
    icon: isOn ? 'notifications-active' : 'notifications-none',
    variant: isOn ? 'tinted' : 'neutral',
    onPress: toggle,
  } as const;
  return iconOnly ? (
    <IconButton label={label} {...shared} />
  ) : (
    <Button compact label="Remind me" aria-label={label} {...shared} />
  );
}

export function ObstacleNote({ obstacle }: { obstacle: Obstacle }) {
  return (
    <Text role="status" variant="small" color="mixed">
      {OBSTACLES[obstacle]}
    </Text>
  );
}

/** Says why a saved reminder will not fire. */
export function ReminderNote({ titleId }: { titleId: string }) {
  const obstacle = useReminderObstacle();
  return useHasReminder(titleId) && obstacle ? <ObstacleNote obstacle={obstacle} /> : null;
}

/** Draws nothing for a title that has finished airing. */
export function ReminderToggle({ title }: { title: TitleSummary }) {
  if (!useCanRemind(title)) return null;
  return (
    <Column gap="xs">
      <ReminderButton title={title} />
      <ReminderNote titleId={title.id} />
    </Column>
  );
}
