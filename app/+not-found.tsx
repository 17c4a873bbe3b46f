import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="explore"
        title="There is no such page"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Discover', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
