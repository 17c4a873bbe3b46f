import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useClearChat } from '@/hooks/use-chat';
import { useProfile, useUpdateProfile } from '@/hooks/use-profile';

/** The header's button and the sheet that it opens. */
export function ChatSettings() {
  const [isOpen, setOpen] = useState(false);
  const profile = useProfile();
  const { mutate: update } = useUpdateProfile();
  const { mutate: clear } = useClearChat();

  const askToClear = async () => {
    setOpen(false);
    const message = 'Every message goes, on all your devices. Your reminders stay set.';
    if (await confirm({ title: 'Clear the chat?', message, action: 'Clear' })) clear();
  };

  return (
    <>
      <IconButton icon="settings" label="Assistant settings" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Assistant settings" onClose={() => setOpen(false)}>
          <QueryView query={profile}>
            {({ mutedReminders, mutedProactive }) => (
              <Group rows>
                <SwitchRow
                  label="Mute reminders"
                  detail="No word of new episodes or premieres."
                  value={mutedReminders}
                  onChange={(value) => update({ mutedReminders: value })}
                />
                <SwitchRow
                  label="Mute proactive messages"
                  detail="The assistant speaks only when asked."
                  value={mutedProactive}
                  onChange={(value) => update({ mutedProactive: value })}
                />
              </Group>
            )}
          </QueryView>
          <Button variant="danger" icon="delete" label="Clear chat" onPress={() => void askToClear()} />
        </Sheet>
      )}
    </>
  );
}
