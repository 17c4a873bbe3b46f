import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { NOT_A_CODE, parseCardCode } from '@/model/taste-card/card-code.util';

const MAX_LENGTH = 1000;

export function CodeField({ onCode }: { onCode: (code: string) => void }) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function change(typed: string) {
    setText(typed.slice(0, MAX_LENGTH));
    setError(null);
  }

  function submit() {
    const code = parseCardCode(text);
    if (code) onCode(code);
    else setError(NOT_A_CODE);
  }

  const paste = () =>
    getStringAsync().then(change, () =>
      setError("Couldn't read the clipboard. Paste into the field instead."),
    );

  return (
    <>
      <TextField
        label="Card code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={error}
        onChangeText={change}
        onSubmitEditing={submit}
        trailing={<IconButton icon="content-paste" label="Paste" variant="plain" onPress={paste} />}
      />
      <Button label="Compare" variant="filled" onPress={submit} />
    </>
  );
}
