import { OwnerScreen } from '@/components/hosting/owner-screen';

export default function ServerScreen() {
  return <OwnerScreen title="Server"></OwnerScreen>;
}
