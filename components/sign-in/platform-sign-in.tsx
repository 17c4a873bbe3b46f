import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, palettes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { usePlatformSignIn } from '@/hooks/use-platform-sign-in';
import type { Platform } from '@/model/auth/session.model';

/** Each provider prescribes its button's words, logo and colours, so these are not the theme's. */
const BRANDS = {
  apple: {
    label: 'Sign in with Apple',
    logo: require('@/assets/apple-logo.svg'),
    light: { ground: '#000000', edge: '#000000', ink: '#FFFFFF' },
    dark: { ground: '#FFFFFF', edge: '#FFFFFF', ink: '#000000' },
  },
  google: {
    label: 'Sign in with Google',
    logo: require('@/assets/google-logo.svg'),
    light: { ground: '#FFFFFF', edge: '#747775', ink: '#1F1F1F' },
    dark: { ground: '#131314', edge: '#8E918F', ink: '#E3E3E3' },
  },
};

export function PlatformSignIn({ provider }: { provider: Platform }) {
  const { start, isReady, isPending, error } = usePlatformSignIn(provider);
  const { label, logo, ...looks } = BRANDS[provider];
  const { ground, edge, ink } = looks[useColors() === palettes.dark ? 'dark' : 'light'];
  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        disabled={!isReady || isPending}
        onPress={start}
        style={[styles.button, { backgroundColor: ground, borderColor: edge }]}
      >
        {isPending ? (
          <ActivityIndicator aria-hidden size="small" color={ink} />
        ) : (
          <Image
            source={logo}
            accessibilityLabel=""
            tintColor={provider === 'apple' ? ink : undefined}
            style={styles.logo}
          />
        )}
        <Text style={[styles.label, { color: ink }]}>{label}</Text>
      </Touchable>
      {error && <Notice tone="danger" message={error.message} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    minHeight: 48,
    borderWidth: 1,
    paddingHorizontal: space.md,
  },
  logo: { width: 20, height: 20 },
  label: { flexShrink: 1, fontSize: 18, fontWeight: '500' },
});
