import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionGate } from './session-gate';

/** Short tasks that end where they began. A browser shows them as pages. */
const MODAL_ROUTES = new Set(['mood', 'scan', 'plan', 'favourites', 'never-suggest']);

export function RootStack() {
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...(MODAL_ROUTES.has(route.name) && { presentation: 'modal' }),
      })}
      screenLayout={({ route, children }) => (
        // A modal has insets of its own.
        <SafeAreaProvider>
          <SessionGate route={route.name}>{children}</SessionGate>
        </SafeAreaProvider>
      )}
    />
  );
}
