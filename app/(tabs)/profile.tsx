import { AccountActions } from '@/components/profile/account-actions';
import { ProfileHeader } from '@/components/profile/profile-header';
import { ProfileSettings } from '@/components/profile/profile-settings';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';

export default function ProfileScreen() {
  const query = useProfile();
  return (
    <Screen title="Profile">
      <QueryView query={query}>
        {(profile) => (
          <>
            <ProfileHeader profile={profile} />
            <ProfileSettings profile={profile} />
          </>
        )}
      </QueryView>
      <AccountActions />
    </Screen>
  );
}
