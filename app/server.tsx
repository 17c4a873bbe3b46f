import { HostingSections } from '@/components/hosting/hosting-sections';
import { OwnerScreen } from '@/components/hosting/owner-screen';

export default function ServerScreen() {
  return (
    <OwnerScreen title="Server">
      <HostingSections />
    </OwnerScreen>
  );
}
