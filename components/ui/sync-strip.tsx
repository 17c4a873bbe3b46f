import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/use-online';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { countOf } from '@/model/title-label.util';

import { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';

/** Says that the device is offline or that changes wait. A write on its first try shows nothing. */
export function SyncStrip() {
  const online = useOnline();
  const writes = usePendingWrites();
  if (online && !writes.some(({ attempts }) => attempts > 0)) return null;
  const waiting = writes.length > 0 && `${countOf(writes.length, 'change')} waiting to sync`;
  return (
    <Inline role="status" style={styles.strip}>
      <Icon name={online ? 'sync' : 'cloud-off'} size={16} />
      <Text variant="caption" color="quiet">
        {[!online && 'Offline', waiting].filter(Boolean).join(' · ')}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingTop: space.xs, paddingBottom: space.sm },
});
