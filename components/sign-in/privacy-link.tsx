import { router } from 'expo-router';

import { Button } from '@/components/ui/button';

export function PrivacyLink() {
  return (
    <Button compact variant="plain" label="Privacy: what is stored" onPress={() => router.push('/privacy')} />
  );
}
