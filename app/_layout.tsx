import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AccountSync } from '@/components/navigation/account-sync';
import { SessionGate } from '@/components/navigation/session-gate';
import { ConfirmHost } from '@/components/ui/confirm';
import { ToastHost } from '@/components/ui/toast-host';
import { palettes } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { queryClient } from '@/utils/query-client.util';
import { useSession } from '@/utils/session.util';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

export default function RootLayout() {
  const colors = useColors();
  const base = colors === palettes.dark ? DarkTheme : DefaultTheme;
  const uid = useSession(({ session }) => session?.uid);
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.backdrop } }}>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => <SessionGate route={route.name}>{children}</SessionGate>}
          />
          {uid && <AccountSync key={uid} />}
          <ToastHost />
          <ConfirmHost />
          <StatusBar style="auto" />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
