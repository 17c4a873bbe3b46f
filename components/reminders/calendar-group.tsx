import { setStringAsync } from 'expo-clipboard';

import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useCalendarChange, useCalendarUrl } from '@/hooks/use-calendar';
import { openLink } from '@/utils/open-link.util';
import { showToast } from '@/utils/toast.util';

const TITLE = 'In your calendar';

function subscribe(url: string): void {
  openLink(url.replace(/^https?:/, 'webcal:')).catch(() =>
    showToast('No calendar app took the address. Copy it, and add it there by URL.'),
  );
}

async function copy(url: string): Promise<void> {
  showToast((await setStringAsync(url)) ? 'Address copied' : "Couldn't copy. Select the address instead.");
}

/** Makes, shows and revokes the viewer's private calendar address. */
export function CalendarGroup() {
  const query = useCalendarUrl();
  const { mutate, isPending } = useCalendarChange();

  async function askToRevoke() {
    const agreed = await confirm({
      title: 'Revoke this address?',
      message: 'Calendars that use it stop updating. You can make a new one afterwards.',
      action: 'Revoke',
    });
    if (agreed) mutate('revoke', { onSuccess: () => showToast('The old address no longer works') });
  }

  return (
    <QueryView query={query}>
      {(url) =>
        url ? (
          <>
            <Group
              rows
              title={TITLE}
              footnote="Whoever has this address can see which airing shows you follow. For alarms, leave alerts on when you subscribe."
            >
              <Row icon="calendar-month" label="Add to my calendar" onPress={() => subscribe(url)} />
              <Row icon="content-copy" label="Copy address" trailing={false} onPress={() => void copy(url)} />
              <Row icon="block" label="Revoke address" danger onPress={askToRevoke} />
            </Group>
            <Text selectable variant="note" color="quiet">
              {url}
            </Text>
          </>
        ) : (
          <Group title={TITLE}>
            <Text variant="small">
              {
                "Subscribe once, and your phone's calendar shows when your shows air, with an alarm for each episode. It never names an episode."
              }
            </Text>
            <Button
              label="Make a private address"
              icon="calendar-month"
              busy={isPending}
              onPress={() => mutate('open')}
            />
          </Group>
        )
      }
    </QueryView>
  );
}
