import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { QrScanner } from '@/components/ui/qr-scanner';
import { TextField } from '@/components/ui/text-field';
import { codeInLink } from '@/model/auth/link.model';

/** For a link that cannot just be tapped: into the phone app, or the web app on a home screen. */
export function LinkEntry({ onCode }: { onCode: (code: string) => void }) {
  const [isScanning, setIsScanning] = useState(false);
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const code = codeInLink(text);
  const submit = () => (code ? onCode(code) : setTried(true));
  return (
    <>
      {isScanning ? (
        <QrScanner subject="sign-in link" parse={codeInLink} onCode={onCode} />
      ) : (
        <Button label="Scan a QR code" icon="qr-code-scanner" onPress={() => setIsScanning(true)} />
      )}
      <TextField
        label="Or paste the link"
        error={tried && !code ? "That isn't a whole sign-in link. Copy all of it." : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button label="Continue" variant="filled" onPress={submit} />
    </>
  );
}
