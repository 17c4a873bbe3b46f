import { PrivacyNote } from '@/components/sign-in/privacy-note';
import { Screen } from '@/components/ui/screen';

export default function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <PrivacyNote />
    </Screen>
  );
}
