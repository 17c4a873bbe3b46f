import { router, useLocalSearchParams } from 'expo-router';

import { ComparisonView } from '@/components/taste-card/comparison-view';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useComparison } from '@/hooks/use-taste-card';
import { ApiError } from '@/utils/api.util';

const scanAgain = { label: 'Scan another card', onPress: () => router.replace('/scan') };

export default function CompareScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const query = useComparison(code);
  const { error } = query;
  const isRefused = error instanceof ApiError && (error.status === 400 || error.status === 404);
  return (
    <Screen title="Compare">
      {isRefused ? (
        <EmptyState
          icon="qr-code"
          title="Can't compare with this card"
          message={error.message}
          action={scanAgain}
        />
      ) : (
        <QueryView query={query}>{(comparison) => <ComparisonView comparison={comparison} />}</QueryView>
      )}
    </Screen>
  );
}
