import { useState } from 'react';

import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useLocalAccounts, useSignInByName } from '@/hooks/use-account';

import { NameForm } from './name-form';

/** Sign-in by name, on the machine that runs the server. */
export function LocalSignIn() {
  const signIn = useSignInByName();
  const [typed, setTyped] = useState('');
  const { data: accounts = [] } = useLocalAccounts(typed);
  return (
    <>
      {accounts.length > 0 && (
        <Group rows title="Accounts on this machine">
          {accounts.map(({ subject, displayName }) => (
            <Row
              key={subject}
              icon="person"
              label={displayName}
              detail={subject === displayName ? undefined : `Created as ${subject}`}
              onPress={() => signIn.mutate(subject)}
            />
          ))}
        </Group>
      )}
      <NameForm
        hint="A new name makes a new account."
        action="Sign in"
        signIn={signIn}
        onType={setTyped}
        onSubmit={signIn.mutate}
      />
    </>
  );
}
