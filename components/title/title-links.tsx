import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ReminderToggle } from '@/components/reminders/reminder-toggle';
import { Button } from '@/components/ui/button';
import { Column, Inline } from '@/components/ui/layout';
import type { TitleDetail } from '@/model/titles/title.model';

export function TitleLinks({ title }: { title: TitleDetail }) {
  const look = { compact: true, variant: 'neutral', style: styles.link } as const;
  return (
    <Column>
      <Inline wrap>
        {!!title.franchiseId && (
          <Button
            {...look}
            icon="route"
            label="Watch path"
            onPress={() => router.push(`/path/${title.franchiseId}`)}
          />
        )}
        <Button
          {...look}
          icon="chat-bubble"
          label="Ask the assistant"
          onPress={() => router.push(`/chat?titleId=${title.id}`)}
        />
      </Inline>
      <ReminderToggle title={title} />
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, paddingHorizontal: 12 },
});
