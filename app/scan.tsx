import { router } from 'expo-router';

import { CodeField } from '@/components/taste-card/code-field';
import { QrScanner } from '@/components/ui/qr-scanner';
import { Screen } from '@/components/ui/screen';
import { parseCardCode } from '@/model/taste-card/card-code.util';

const compare = (code: string) => router.replace({ pathname: '/compare', params: { code } });

export default function ScanScreen() {
  return (
    <Screen title="Scan a friend's card" footer={<CodeField onCode={compare} />}>
      <QrScanner subject="taste card" parse={parseCardCode} onCode={compare} />
    </Screen>
  );
}
