import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { APP_TOO_OLD } from '@/model/api/api.model';
import { countOf } from '@/model/titles/title-label.util';
import { useIsAppTooOld } from '@/utils/api.util';
import { syncNow } from '@/utils/write-queue.util';

import { Button } from './button';
import { Icon } from './icon';
import { Column, Inline } from './layout';
import { Notice } from './notice';
import { Text } from './text';

/** Says that the app is too old, that the device is offline, or why changes wait. A write on its first try shows nothing. */
export function SyncStrip() {
  const online = useOnline();
  const writes = usePendingWrites();
  const isTooOld = useIsAppTooOld();
  if (isTooOld) return <Notice tone="danger" message={APP_TOO_OLD.message} />;
  const waiting = `${countOf(writes.length, 'change')} waiting to sync`;
  if (!online) {
    return (
      <Inline role="status" style={styles.offline}>
        <Icon name="cloud-off" size={16} />
        <Text variant="caption" color="quiet">
          {writes.length ? `Offline · ${waiting}` : 'Offline'}
        </Text>
      </Inline>
    );
  }
  const cause = writes[0]?.lastError;
  if (!cause) return null;
  return (
    <Inline role="status" style={styles.failing}>
      <Icon name="sync" size={18} />
      <Column grow style={styles.words}>
        <Text variant="caption">{waiting}</Text>
        <Text variant="caption" color="quiet" numberOfLines={2}>
          {cause}
        </Text>
      </Column>
      <Button compact variant="plain" label="Retry" onPress={syncNow} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  offline: { justifyContent: 'center', paddingTop: space.xs, paddingBottom: space.sm },
  failing: { paddingLeft: space.md, paddingBottom: space.xs },
  words: { gap: 0 },
});
