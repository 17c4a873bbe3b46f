import { AccountList } from '@/components/hosting/account-list';
import { OwnerScreen } from '@/components/hosting/owner-screen';

export default function AccountsScreen() {
  return (
    <OwnerScreen title="Accounts">
      <AccountList />
    </OwnerScreen>
  );
}
