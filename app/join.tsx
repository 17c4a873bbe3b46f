import { router, useLocalSearchParams } from 'expo-router';

import { LinkEntry } from '@/components/sign-in/link-entry';
import { OpenedLink } from '@/components/sign-in/opened-link';
import { Screen } from '@/components/ui/screen';

const open = (code: string) => router.setParams({ '#': code });

export default function JoinScreen() {
  const { '#': code } = useLocalSearchParams<{ '#'?: string }>();
  return (
    <Screen title="Sign in with a link">
      {code ? (
        <OpenedLink key={code} code={code} onOtherLink={() => open('')} />
      ) : (
        <LinkEntry onCode={open} />
      )}
    </Screen>
  );
}
