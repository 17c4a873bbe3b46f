import { router } from 'expo-router';

import { LocalSignIn } from '@/components/sign-in/local-sign-in';
import { PlatformSignIn } from '@/components/sign-in/platform-sign-in';
import { PrivacyLink } from '@/components/sign-in/privacy-link';
import { Welcome } from '@/components/sign-in/welcome';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useSignInMethods } from '@/hooks/use-account';

export default function SignInScreen() {
  const methods = useSignInMethods();
  return (
    <Screen back={false}>
      <Welcome />
      <QueryView query={methods}>
        {({ local, platforms }) => {
          const isByLinkOnly = local === 'off' && platforms.length === 0;
          return (
            <Column gap="md">
              {platforms.map((provider) => (
                <PlatformSignIn key={provider} provider={provider} />
              ))}
              {local === 'open' && <LocalSignIn />}
              {isByLinkOnly && (
                <Notice message="New here? Ask whoever runs this server for an invitation. Signed in elsewhere? Get a link there, from Devices in Profile." />
              )}
              <Column gap="xs">
                <Button
                  label="Use a link or QR code"
                  icon="qr-code"
                  variant={isByLinkOnly ? 'filled' : 'tinted'}
                  onPress={() => router.push('/join')}
                />
                <PrivacyLink />
              </Column>
            </Column>
          );
        }}
      </QueryView>
    </Screen>
  );
}
