import { Image, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const PROMISES: { icon: IconName; text: string }[] = [
  { icon: 'auto-awesome', text: 'What to watch next, and why' },
  { icon: 'route', text: 'Which order, and what to skip' },
  { icon: 'visibility-off', text: 'Nothing past your episode' },
];

export function Welcome() {
  const colors = useColors();
  return (
    <Column gap="lg" style={styles.welcome}>
      <Image
        source={require('@/assets/splash.png')}
        accessibilityLabel="Anime Watch Recommendation"
        style={styles.mark}
      />
      <Text variant="title">Your next anime, without spoilers</Text>
      <Column>
        {PROMISES.map(({ icon, text }) => (
          <Inline key={icon} style={styles.promise}>
            <View style={[styles.badge, { backgroundColor: colors.accentGround }]}>
              <Icon name={icon} size={20} color="accent" />
            </View>
            <Text style={styles.words}>{text}</Text>
          </Inline>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', padding: space.xs, paddingVertical: space.lg },
  mark: { width: 72, height: 72 },
  promise: { gap: 12 },
  badge: { ...corners.pill, padding: space.sm },
  words: { flex: 1 },
});
