import { confirm } from '@/components/ui/confirm';
import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useDeleteAccount, useSignOut } from '@/hooks/use-account';
import { usePendingWrites } from '@/hooks/use-pending-writes';
import { countOf } from '@/model/titles/title-label.util';

export function AccountActions() {
  const waiting = usePendingWrites().length;
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  const askToSignOut = async () => {
    const question = {
      title: `${countOf(waiting, 'change')} not synced yet`,
      message: 'What has not synced stays on this device only, and is sent when you next sign in here.',
      action: 'Sign out anyway',
    };
    if (waiting === 0 || (await confirm(question))) signOut.mutate();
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
