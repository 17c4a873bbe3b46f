import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { corners, MAX_PANEL_WIDTH, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useHasUnread } from '@/hooks/use-unread';

import { TABS } from './tabs';

export function AppTabs() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const hasUnread = useHasUnread();
  return (
    <View style={{ backgroundColor: colors.backdrop, paddingBottom: insets.bottom }}>
      <View role="tablist" aria-label="Main" style={styles.bar}>
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const chosen = route === state.routes[state.index];
          const isMarked = name === 'assistant' && hasUnread && !chosen;
          const open = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!chosen) navigation.navigate(name);
          };
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={isMarked ? `${label}, new message` : label}
              aria-selected={chosen}
              onPress={open}
              style={styles.tab}
            >
              <View style={[styles.icon, chosen && { backgroundColor: colors.tint }]}>
                <Icon name={icon} color={chosen ? 'onTint' : 'quiet'} />
                {isMarked && (
                  <View
                    style={[styles.dot, { backgroundColor: colors.danger, borderColor: colors.backdrop }]}
                  />
                )}
              </View>
              <Text
                variant="caption"
                color={chosen ? 'text' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    paddingHorizontal: space.xs,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  icon: { ...corners.pill, paddingHorizontal: space.md, paddingVertical: space.xs },
  dot: { ...corners.pill, position: 'absolute', top: 0, right: 10, width: 14, height: 14, borderWidth: 2 },
});
