import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useOnline } from '@/hooks/use-online';
import { messageOf } from '@/utils/api.util';

import { EmptyState, type EmptyStateProps } from './empty-state';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown; fetchStatus?: string };
  empty?: EmptyStateProps & { when: (data: Data) => boolean };
  children: (data: Data) => ReactNode;
}

/** A query's loading, offline, error and empty states. Data at hand is always shown, however old. */
export function QueryView<Data>({ query, empty, children }: QueryViewProps<Data>) {
  const colors = useColors();
  const online = useOnline();
  const { data, error } = query;
  useAnnouncement(data === undefined && !!error && messageOf(error));
  if (data !== undefined) return empty?.when(data) ? <EmptyState {...empty} /> : children(data);
  // Offline, a query may still be reading the device's copy.
  if (!online && query.fetchStatus !== 'fetching') {
    return (
      <EmptyState icon="cloud-off" title="You're offline" message="This will load once you reconnect." />
    );
  }
  if (error) {
    const retry = { label: 'Try again', onPress: () => void query.refetch() };
    return (
      <EmptyState icon="error-outline" title="That didn't load" message={messageOf(error)} action={retry} />
    );
  }
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} style={styles.loading} />;
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.lg },
});
