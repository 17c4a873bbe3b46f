import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { profileSchema } from '@/model/profile/profile.model';

interface NameFormProps {
  hint: string;
  action: string;
  signIn: { isPending: boolean; error: Error | null };
  onType?: (text: string) => void;
  onSubmit: (name: string) => void;
}

export function NameForm({ hint, action, signIn, onType, onSubmit }: NameFormProps) {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const name = profileSchema.shape.displayName.safeParse(text).data;

  function change(typed: string) {
    setText(typed);
    onType?.(typed);
  }

  function submit() {
    setTried(true);
    if (name && !signIn.isPending) onSubmit(name);
  }

  return (
    <Column gap="md">
      <TextField
        label="Your name"
        hint={hint}
        error={tried && !name ? 'Enter a name.' : null}
        value={text}
        onChangeText={change}
        onSubmitEditing={submit}
        maxLength={60}
        autoCorrect={false}
        returnKeyType="go"
      />
      {signIn.error && <Notice tone="danger" message={signIn.error.message} />}
      <Button label={action} variant="filled" busy={signIn.isPending} onPress={submit} />
    </Column>
  );
}
