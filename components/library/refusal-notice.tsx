import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { space } from '@/constants/theme';
import { dismissRefusals, useRefusals } from '@/utils/refusals.util';
import { currentUid } from '@/utils/session.util';

/** What the server refused, one at a time. It goes under the list, so that no row moves. */
export function RefusalNotice() {
  const refusals = useRefusals().refusals.filter(({ uid }) => uid === currentUid());
  const [refusal] = refusals;
  if (!refusal) return null;
  return (
    <View style={styles.frame}>
      <Notice
        tone="danger"
        message={refusal.message + (refusals.length > 1 ? ` (1 of ${refusals.length})` : '')}
        action={
          <IconButton
            icon="close"
            variant="plain"
            label="Dismiss"
            onPress={() => dismissRefusals(({ id }) => id === refusal.id)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingBottom: space.md },
});
