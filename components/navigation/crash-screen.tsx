import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { useColors } from '@/hooks/use-colors';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const colors = useColors();
  return (
    <View style={[styles.page, { backgroundColor: colors.panel }]}>
      <EmptyState
        icon="error-outline"
        title="Something went wrong"
        message={error.message}
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
