import { router } from 'expo-router';

import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useDeleteAccount, useSignOut } from '@/hooks/use-account';
import { useDevices } from '@/hooks/use-devices';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { countOf } from '@/model/titles/title-label.util';

export function AccountActions() {
  const waiting = usePendingWrites().length;
  const { data: signedIn } = useDevices();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  const askToSignOut = async () => {
    const question = {
      title: `${countOf(waiting, 'change')} not synced yet`,
      message: 'What has not synced stays on this device only, and is sent when you next sign in here.',
      action: 'Sign out anyway',
    };
    const lastDevice = {
      title: 'This is your only device',
      message: 'To get back in, you will need a new link from whoever runs this server.',
      action: 'Sign out anyway',
    };
    const isLastWayIn = signedIn?.needsLink && signedIn.devices.length === 1;
    const warning = isLastWayIn ? lastDevice : waiting > 0 && question;
    if (!warning || (await confirm(warning))) signOut.mutate();
  };
  const askToDelete = async () => {
    const question = {
      title: 'Delete your account?',
      message: 'Your library, ratings, votes and messages are erased on every device. This cannot be undone.',
      action: 'Delete for good',
    };
    if (await confirm(question)) deleteAccount.mutate();
  };

  return (
    <Group rows title="Account">
      <Row
        icon="devices"
        label="Devices"
        detail="Add a device, or sign one out"
        value={signedIn && String(signedIn.devices.length)}
        onPress={() => router.push('/devices')}
      />
      <Row icon="shield" label="Privacy" onPress={() => router.push('/privacy')} />
      <Row icon="logout" label={signOut.isPending ? 'Signing out…' : 'Sign out'} onPress={askToSignOut} />
      <Row
        danger
        icon="delete"
        label={deleteAccount.isPending ? 'Deleting…' : 'Delete account'}
        onPress={askToDelete}
      />
    </Group>
  );
}
