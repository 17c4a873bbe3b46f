import { router } from 'expo-router';

import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useProfile } from '@/hooks/use-profile';
import { useUsage } from '@/hooks/use-usage';
import { describeDate } from '@/utils/date-label.util';

/** The plan, its renewal date and today's usage. `bare` leaves out the heading and the way to the Plan screen. */
export function PlanSummary({ bare }: { bare?: boolean }) {
  const { data: profile } = useProfile();
  const { data: usage } = useUsage();
  if (!profile) return null;
  const isPro = profile.plan === 'pro';
  // The UTC day, so that the day which the operator typed is the day shown.
  const renewal = profile.planRenewsAt && `Renews ${describeDate(profile.planRenewsAt.slice(0, 10))}`;
  return (
    <Group rows title={bare ? undefined : 'Plan'}>
      <Row
        icon="workspace-premium"
        label="Your plan"
        detail={renewal ?? undefined}
        value={isPro ? 'Pro' : 'Free'}
      />
      {usage && <Row icon="chat-bubble" label="Assistant today" value={`${usage.used} of ${usage.limit}`} />}
      {!bare && (
        <Row
          icon="auto-awesome"
          label={isPro ? 'Manage plan' : 'Upgrade'}
          detail={isPro ? undefined : 'Or restore a purchase'}
          onPress={() => router.push('/plan')}
        />
      )}
    </Group>
  );
}
