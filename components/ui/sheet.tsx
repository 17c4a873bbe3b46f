import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, MAX_PANEL_WIDTH, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useLayer } from '@/hooks/use-layer';
import { isSecondTap } from '@/utils/double-tap.util';

import { IconButton } from './icon-button';
import { AboveKeyboard } from './keyboard';
import { Column, Inline } from './layout';
import { Text } from './text';
import { ToastHost } from './toast-host';

interface SheetProps {
  title: string;
  onClose: () => void;
  /**
   * Takes the sheet off the screen, and runs once it has gone. Open the next sheet from here:
   * iOS drops one that is presented while another is being dismissed.
   */
  leaveThen?: () => void;
  /** False for a sheet that holds its own list: it then takes the full height. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, onClose, leaveThen, scroll = true, footer, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [rise] = useState(() => new Animated.Value(48));
  const { isCovered } = useLayer();
  useEffect(() => {
    Animated.timing(rise, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [rise]);
  useEffect(() => {
    // Only iOS reports the dismissal, and only iOS needs the wait.
    if (Platform.OS !== 'ios') leaveThen?.();
  }, [leaveThen]);
  return (
    <Modal
      visible={!leaveThen}
      onDismiss={Platform.OS === 'ios' ? leaveThen : undefined}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS shows no modal while another fades out, and on the web a fading one takes the focus late.
      animationType="none"
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.frame, { backgroundColor: colors.scrim }]}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={(tap) => isSecondTap(tap) || onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            { transform: [{ translateY: rise }] },
            !scroll && styles.fill,
            { backgroundColor: colors.panel, marginTop: insets.top + space.lg, paddingBottom: insets.bottom },
          ]}
        >
          <Inline style={styles.header}>
            <Text variant="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.list]}>{children}</View>
          )}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </Animated.View>
        {!isCovered && <ToastHost inSheet />}
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    ...corners.panel,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
  },
  fill: { flex: 1 },
  header: { padding: space.md, paddingLeft: 20, paddingBottom: space.sm },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
  list: { flex: 1, paddingBottom: 0 },
  footer: { padding: space.md, paddingTop: space.sm },
});
