import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { useSignIn } from '@/hooks/use-account';
import { localSignInSchema } from '@/model/auth/session.model';

/** Sign-in by name, on a server that the viewer runs themselves. */
export function LocalSignIn() {
  const signIn = useSignIn();
  const [subject, setSubject] = useState('');
  const [tried, setTried] = useState(false);
  const hasName = localSignInSchema.shape.subject.safeParse(subject).success;

  const submit = () => {
    setTried(true);
    if (hasName) signIn.mutate({ provider: 'dev', subject });
  };

  return (
    <Column gap="md">
      <TextField
        label="Your name"
        hint="The same name opens the same library on this server."
        error={tried && !hasName ? 'Enter a name.' : null}
        value={subject}
        onChangeText={setSubject}
        onSubmitEditing={submit}
        maxLength={60}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
      {signIn.error && <Notice tone="danger" message={signIn.error.message} />}
      <Button label="Sign in" variant="filled" busy={signIn.isPending} onPress={submit} />
    </Column>
  );
}
