import { LocalSignIn } from '@/components/sign-in/local-sign-in';
import { Welcome } from '@/components/sign-in/welcome';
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
        {({ local }) =>
          local === 'off' ? (
            <Notice message="This server has no way to sign in yet. Ask whoever runs it." />
          ) : (
            <LocalSignIn needsCode={local === 'pairing'} />
          )
        }
      </QueryView>
    </Screen>
  );
}
