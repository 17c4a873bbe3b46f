import { router } from 'expo-router';

import { Group } from '@/components/ui/group';
import { Row } from '@/components/ui/row';
import { useProfile } from '@/hooks/use-profile';
import { useUsage } from '@/hooks/use-usage';
import type { Profile } from '@/model/profile/profile.model';
import { describeDate, deviceDay } from '@/model/time/date-label.util';

function termOf({ planSource, planRenewsAt }: Profile): string | undefined {
  if (planSource === 'everyone') return 'For everyone on this server';
  if (!planRenewsAt) return undefined;
  // A purchase ends at a moment; the operator typed a day, which is the same in every zone.
  return `Renews ${describeDate(planSource === 'purchase' ? deviceDay(planRenewsAt) : planRenewsAt.slice(0, 10))}`;
}

/** The plan, its renewal date and today's usage. `bare` leaves out the heading and the way to the Plan screen. */
export function PlanSummary({ bare }: { bare?: boolean }) {
  const { data: profile } = useProfile();
  const { data: usage } = useUsage();
  if (!profile) return null;
  const isPro = profile.plan === 'pro';
  return (
    <Group rows title={bare ? undefined : 'Plan'}>
      <Row
        icon="workspace-premium"
        label="Your plan"
        detail={termOf(profile)}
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
