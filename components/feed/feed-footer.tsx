import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { Feed } from '@/hooks/use-feed';

export function FeedFooter({ more, loadMore }: Pick<Feed, 'more' | 'loadMore'>) {
  const colors = useColors();
  if (more === 'failed') {
    const retry = <Button compact variant="plain" label="Try again" onPress={loadMore} />;
    return <Notice tone="neutral" icon="cloud-off" message="More couldn't be loaded." action={retry} />;
  }
  if (more === 'none') {
    return (
      <Text center variant="small" color="quiet" style={styles.end}>
        That is all for now. Move the slider or rate a title for more.
      </Text>
    );
  }
  return <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.end} />;
}

const styles = StyleSheet.create({
  end: { padding: space.md },
});
