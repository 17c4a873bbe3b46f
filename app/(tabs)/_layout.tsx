import { Redirect } from 'expo-router';

import { AppTabs } from '@/components/navigation/app-tabs';
import { InTabs } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';
import { useWaitingLink } from '@/hooks/use-waiting-link';

export default function TabLayout() {
  const onboarded = useProfile().data?.onboarded;
  useWaitingLink(onboarded === true);
  if (onboarded === false) return <Redirect href="/onboarding" />;
  return (
    <InTabs value>
      <AppTabs />
    </InTabs>
  );
}
