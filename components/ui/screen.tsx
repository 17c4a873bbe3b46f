import { router } from 'expo-router';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corners, MAX_PANEL_WIDTH, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { IconButton } from './icon-button';
import { AboveKeyboard } from './keyboard';
import { Column, Inline } from './layout';
import { SyncStrip } from './sync-strip';
import { Text } from './text';

const RIM = 6;

export const InTabs = createContext(false);

interface ScreenProps {
  title?: string;
  subtitle?: string;
  /** Shown by default everywhere but on a tab. */
  back?: boolean;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** False for a screen that holds its own list. The side padding stays. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page opened from a link has nothing behind it, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  scroll = true,
  scrollRef,
  footer,
  children,
}: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const inTabs = use(InTabs);
  const hasBack = back ?? !inTabs;
  const margins = {
    marginTop: Math.max(insets.top, RIM),
    // The tab bar of iOS floats over the screen, and counts toward its inset.
    marginBottom: inTabs && Platform.OS !== 'ios' ? 0 : Math.max(insets.bottom, RIM),
  };
  return (
    <AboveKeyboard style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
      <View style={[styles.frame, margins]}>
        <SyncStrip />
        <View role="main" style={[styles.panel, { backgroundColor: colors.panel }]}>
          {!!(title || hasBack || actions) && (
            <Inline style={styles.header}>
              {hasBack && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
              <View style={styles.titles}>
                {!!title && (
                  <Text variant={hasBack ? 'heading' : 'title'} numberOfLines={2}>
                    {title}
                  </Text>
                )}
                {!!subtitle && (
                  <Text variant="small" color="quiet" numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
              {actions}
            </Inline>
          )}
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrolled}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fixed}>{children}</View>
          )}
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </View>
      </View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', paddingHorizontal: RIM },
  frame: { flex: 1, width: '100%', maxWidth: MAX_PANEL_WIDTH },
  panel: { ...corners.panel, flex: 1, overflow: 'hidden' },
  header: { padding: space.md, paddingBottom: space.sm, minHeight: 68 },
  titles: { flex: 1, paddingLeft: space.xs },
  scrolled: { flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  fixed: { flex: 1, gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
  footer: { padding: space.md, paddingTop: space.sm },
});
