import { Redirect } from 'expo-router';

import { OnboardingForm } from '@/components/onboarding/onboarding-form';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';

export default function OnboardingScreen() {
  const profile = useProfile();
  if (profile.data?.onboarded) return <Redirect href="/" />;
  if (profile.data) return <OnboardingForm profile={profile.data} />;
  return (
    <Screen back={false} title="Welcome">
      <QueryView query={profile}>{() => null}</QueryView>
    </Screen>
  );
}
