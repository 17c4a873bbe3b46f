import { useState } from 'react';

import { Group } from '@/components/ui/group';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { useAccounts } from '@/hooks/use-hosting';
import type { Account } from '@/model/hosting/hosting.model';
import { describeDate, deviceDay } from '@/model/time/date-label.util';

import { AccountSheet } from './account-sheet';

const rolesOf = ({ isOwner, isCurator, plan }: Account): string =>
  [isOwner && 'Owner', isCurator && 'Curator', plan === 'pro' && 'Pro'].filter(Boolean).join(', ');

export function AccountList() {
  const [name, setName] = useState('');
  const [openUid, setOpenUid] = useState<string>();
  const query = useAccounts(name);
  const open = query.data?.accounts.find(({ uid }) => uid === openUid);
  return (
    <>
      <SearchField label="Search accounts" maxLength={60} value={name} onChangeText={setName} />
      <QueryView
        query={query}
        empty={{ when: ({ accounts }) => !accounts.length, icon: 'search', title: 'No such account' }}
      >
        {({ accounts, more }) => (
          <Group rows footnote={more ? 'These are the newest. Search to find the others.' : undefined}>
            {accounts.map((account) => (
              <Row
                key={account.uid}
                label={account.displayName}
                value={rolesOf(account)}
                detail={
                  account.lastUsedAt
                    ? `Last here ${describeDate(deviceDay(account.lastUsedAt))}`
                    : 'Signed in nowhere'
                }
                onPress={() => setOpenUid(account.uid)}
              />
            ))}
          </Group>
        )}
      </QueryView>
      {open && <AccountSheet account={open} onClose={() => setOpenUid(undefined)} />}
    </>
  );
}
