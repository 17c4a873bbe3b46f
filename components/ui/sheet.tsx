import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, MAX_PANEL_WIDTH, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { coverRootToast } from '@/utils/toast.util';

import { IconButton } from './icon-button';
import { Column, Inline } from './layout';
import { Text } from './text';
import { ToastHost } from './toast-host';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** False for a sheet that holds its own list: it then takes the full height. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, scroll = true, footer, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useEffect(() => (visible ? coverRootToast() : undefined), [visible]);
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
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
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.list]}>{children}</View>
          )}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </View>
        <ToastHost inSheet />
      </KeyboardAvoidingView>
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
