import { LocalSignIn } from '@/components/sign-in/local-sign-in';
import { PlatformSignIn } from '@/components/sign-in/platform-sign-in';
import { Welcome } from '@/components/sign-in/welcome';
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
        {({ local, platforms }) => (
          <Column gap="md">
            {platforms.map((provider) => (
              <PlatformSignIn key={provider} provider={provider} />
            ))}
            {local !== 'off' && <LocalSignIn />}
            {local === 'off' && platforms.length === 0 && (
              <Notice message="This server has no way to sign in yet. Ask whoever runs it." />
            )}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
