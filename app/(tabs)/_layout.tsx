import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/navigation/tab-bar';
import { useProfile } from '@/hooks/use-profile';

export default function TabLayout() {
  const { data: profile } = useProfile();
  if (profile?.onboarded === false) return <Redirect href="/onboarding" />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
