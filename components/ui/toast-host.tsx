import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsScreenCovered } from '@/hooks/use-layer';
import { dismissToast, useToast } from '@/utils/toast.util';

import { Text } from './text';
import { Touchable } from './touchable';

const ABOVE_TAB_BAR = 80;

/** A sheet is a window of its own and hides the root's toast, so it shows the toast itself. */
export function ToastHost({ inSheet = false }: { inSheet?: boolean }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { toast } = useToast();
  const isScreenCovered = useIsScreenCovered();
  if (!toast || (isScreenCovered && !inSheet)) return null;
  const { message, undo } = toast;
  return (
    <View
      style={[
        styles.frame,
        inSheet ? { top: insets.top + space.sm } : { bottom: insets.bottom + ABOVE_TAB_BAR },
      ]}
    >
      <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
        <Text variant="small" color="panel" style={styles.message}>
          {message}
        </Text>
        {undo && (
          <Touchable
            style={styles.undo}
            onPress={() => {
              dismissToast();
              undo();
            }}
          >
            <Text variant="strong" color="panel">
              Undo
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...corners.group,
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    pointerEvents: 'box-none',
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingHorizontal: space.md, paddingVertical: 14, pointerEvents: 'none' },
  undo: { justifyContent: 'center', paddingHorizontal: space.md },
});
