import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform, StyleSheet } from 'react-native';

import { AccountSync } from '@/components/navigation/account-sync';
import { RootStack } from '@/components/navigation/root-stack';
import { RootToast } from '@/components/navigation/root-toast';
import { ConfirmHost } from '@/components/ui/confirm';
import { GestureRoot } from '@/components/ui/gestures';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { palettes } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { queryClient } from '@/utils/query-client.util';
import { useSession } from '@/utils/session.util';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

// Back from a screen that a link opened stays in the app. In a browser it returns to the link's page.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

export default function RootLayout() {
  const colors = useColors();
  const base = colors === palettes.dark ? DarkTheme : DefaultTheme;
  const uid = useSession(({ session }) => session?.uid);
  return (
    <GestureRoot style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.backdrop } }}>
          <KeyboardProvider>
            <RootStack />
          </KeyboardProvider>
          {uid && <AccountSync key={uid} />}
          <RootToast />
          <ConfirmHost />
          <StatusBar style="auto" />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
