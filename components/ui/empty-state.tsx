import { StyleSheet, View } from 'react-native';

import { corners, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const colors = useColors();
  return (
    <Column style={styles.state}>
      <View style={[styles.badge, { backgroundColor: colors.accentGround }]}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {!!message && (
        <Text color="quiet" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  badge: { ...corners.pill, padding: space.md, marginBottom: space.sm },
  action: { marginTop: space.sm },
});
