import { router } from 'expo-router';

import { CodeField } from '@/components/taste-card/code-field';
import { Scanner } from '@/components/taste-card/scanner';
import { Screen } from '@/components/ui/screen';

const compare = (code: string) => router.replace({ pathname: '/compare', params: { code } });

export default function ScanScreen() {
  return (
    <Screen title="Scan a friend's card" footer={<CodeField onCode={compare} />}>
      <Scanner onCode={compare} />
    </Screen>
  );
}
