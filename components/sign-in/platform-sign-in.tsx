import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { usePlatformSignIn } from '@/hooks/use-platform-sign-in';
import type { Platform } from '@/model/auth/session.model';

const LABELS: Record<Platform, string> = { apple: 'Sign in with Apple', google: 'Sign in with Google' };

export function PlatformSignIn({ provider }: { provider: Platform }) {
  const { start, isReady, isPending, error } = usePlatformSignIn(provider);
  return (
    <>
      <Button
        label={LABELS[provider]}
        variant="filled"
        disabled={!isReady}
        busy={isPending}
        onPress={start}
      />
      {error && <Notice tone="danger" message={error.message} />}
    </>
  );
}
