import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { selectionAsync } from 'expo-haptics';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { Platform } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { useHasUnread } from '@/hooks/use-unread';

import { TABS } from './tabs';

const { Trigger } = NativeTabs;

/** The system's own tab bar. */
export function AppTabs() {
  const colors = useColors();
  const hasUnread = useHasUnread();
  return (
    <NativeTabs
      tintColor={colors.accent}
      backgroundColor={colors.backdrop}
      indicatorColor={colors.accentGround}
      labelVisibilityMode="labeled"
      screenListeners={{ tabPress: () => void selectionAsync() }}
    >
      {TABS.map(({ name, label, icon, symbol }) => (
        // On iOS a screen keeps its whole panel clear of the bar, so its list needs no inset.
        <Trigger key={name} name={name} disableAutomaticContentInsets={Platform.OS === 'ios'}>
          <Trigger.Icon sf={symbol} src={<Trigger.VectorIcon family={MaterialIcons} name={icon} />} />
          <Trigger.Label>{label}</Trigger.Label>
          {name === 'assistant' && hasUnread && <Trigger.Badge>New</Trigger.Badge>}
        </Trigger>
      ))}
    </NativeTabs>
  );
}
