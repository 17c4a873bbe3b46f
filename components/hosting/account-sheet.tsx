import { useState } from 'react';

import { LinkSheet } from '@/components/devices/link-sheet';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useGrant, useLinkAccount, useRemoveAccount } from '@/hooks/use-hosting';
import type { Account } from '@/model/hosting/hosting.model';
import { describeDate, deviceDay } from '@/model/time/date-label.util';

const WAYS_IN: Record<string, string> = {
  apple: 'with Apple',
  google: 'with Google',
  dev: 'by name',
  link: 'by link',
};

export function AccountSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  const { uid, displayName, provider, createdAt } = account;
  const { mutate: grant } = useGrant();
  const link = useLinkAccount(uid);
  const remove = useRemoveAccount(uid);
  const [showsLink, setShowsLink] = useState(false);

  async function askToRemove() {
    const question = {
      title: `Delete the account of ${displayName}?`,
      message: 'Their library, ratings, votes and messages are erased. This cannot be undone.',
      action: 'Delete for good',
    };
    if (await confirm(question)) remove.mutate(undefined, { onSuccess: onClose });
  }

  if (showsLink && link.data) {
    const purpose = `Give this only to ${displayName}: it opens their account.`;
    return <LinkSheet title="Sign-in link" purpose={purpose} link={link.data} onClose={onClose} />;
  }
  return (
    <Sheet title={displayName} onClose={onClose} leaveThen={link.data && (() => setShowsLink(true))}>
      <Group rows footnote={`Joined ${WAYS_IN[provider]} on ${describeDate(deviceDay(createdAt))}.`}>
        <SwitchRow
          label="Pro"
          detail="Until you switch it off"
          value={account.plan === 'pro'}
          onChange={(isPro) => grant({ uid, plan: isPro ? 'pro' : 'free' })}
        />
        <SwitchRow
          label="Curator"
          detail="Edits paths, tags, links and conventions"
          value={account.isCurator}
          onChange={(isCurator) => grant({ uid, isCurator })}
        />
      </Group>
      <Button label="Make a sign-in link" icon="link" busy={link.isPending} onPress={() => link.mutate()} />
      {!account.isOwner && (
        <Button label="Delete account" variant="danger" busy={remove.isPending} onPress={askToRemove} />
      )}
    </Sheet>
  );
}
