import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { Paging } from '@/hooks/paging';
import { useColors } from '@/hooks/use-colors';

import { Button } from './button';
import { Notice } from './notice';
import { Text } from './text';

/** The foot of a list that loads page by page. `end` is said after the last page. */
export function PagingFooter({ more, loadMore, end }: Paging & { end?: string }) {
  const colors = useColors();
  if (more === 'failed') {
    const retry = <Button compact variant="plain" label="Try again" onPress={loadMore} />;
    return <Notice tone="neutral" icon="cloud-off" message="More couldn't be loaded." action={retry} />;
  }
  if (more === 'ready')
    return <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.end} />;
  return end ? (
    <Text center variant="small" color="quiet" style={styles.end}>
      {end}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  end: { padding: space.md },
});
