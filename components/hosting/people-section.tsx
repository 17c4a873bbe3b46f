import { router } from 'expo-router';

import { LinkSheet } from '@/components/devices/link-sheet';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCancelInvitations, useChangeRules, useInvite } from '@/hooks/use-hosting';
import type { Hosting } from '@/model/hosting/hosting.model';
import { countOf } from '@/model/titles/title-label.util';

export function PeopleSection({ hosting }: { hosting: Hosting }) {
  const invite = useInvite();
  const cancel = useCancelInvitations();
  const { mutate: change } = useChangeRules();
  const unused = countOf(hosting.unusedInvitations, 'unused invitation');

  async function askToCancel() {
    const question = {
      title: `Withdraw ${unused}?`,
      message: 'Accounts that have joined stay.',
      action: 'Withdraw',
    };
    if (await confirm(question)) cancel.mutate();
  }

  return (
    <>
      <Group rows title="People">
        <Row
          icon="person-add"
          label="Invite a friend"
          detail="A link or QR code that makes one account"
          onPress={() => invite.mutate()}
        />
        {hosting.unusedInvitations > 0 && (
          <Row
            icon="link"
            label={unused}
            trailing={<Button compact variant="plain" label="Withdraw" onPress={askToCancel} />}
          />
        )}
        <Row
          icon="group"
          label="Accounts"
          detail="Plans, curators and sign-in links"
          value={hosting.accounts.toLocaleString()}
          onPress={() => router.push('/accounts')}
        />
        <SwitchRow
          label="Everyone is Pro"
          value={hosting.everyoneIsPro}
          onChange={(everyoneIsPro) => change({ everyoneIsPro })}
        />
        {hosting.hasPlatforms && (
          <SwitchRow
            label="Open to all"
            detail="Anyone who signs in with Apple or Google gets an account"
            value={hosting.openToAll}
            onChange={(openToAll) => change({ openToAll })}
          />
        )}
      </Group>
      {invite.data && (
        <LinkSheet
          title="Invite a friend"
          purpose="Send this to one friend. It makes them an account."
          link={invite.data}
          onClose={invite.reset}
        />
      )}
    </>
  );
}
