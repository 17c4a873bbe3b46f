import { Group } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAllWatching, useReminderObstacle } from '@/hooks/use-reminders';

import { CalendarGroup } from './calendar-group';
import { ObstacleNote } from './reminder-toggle';

export function RemindersSheet({ onClose }: { onClose: () => void }) {
  const { isOn, toggle } = useAllWatching();
  const obstacle = useReminderObstacle();
  return (
    <Sheet title="Reminders" onClose={onClose}>
      <Group rows footnote="Reminders arrive in the assistant's chat.">
        <SwitchRow
          label="Remind me of all I watch"
          detail="Also the shows that I start later"
          value={isOn}
          onChange={toggle}
        />
      </Group>
      {isOn && obstacle && <ObstacleNote obstacle={obstacle} />}
      <CalendarGroup />
    </Sheet>
  );
}
