import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useEndTestPurchase, usePurchase, useRestore, type Store } from '@/hooks/use-plan';
import { useProfile } from '@/hooks/use-profile';
import { HOW_TO_GET_PRO, type BillingPeriod, type PlanOffer } from '@/model/plan/plan.model';

const PERIOD_NAMES: Record<BillingPeriod, string> = { monthly: 'Monthly', annual: 'Annual' };

function Upgrade({ offers }: { offers: PlanOffer[] }) {
  const [period, setPeriod] = useState<BillingPeriod>('monthly');
  const purchase = usePurchase();
  const options = offers.map((offer) => ({
    value: offer.period,
    label: `${PERIOD_NAMES[offer.period]}\n${offer.price}`,
  }));
  return (
    <Column gap="md">
      <SegmentedControl
        role="radio"
        label="Billing period"
        options={options}
        value={period}
        onChange={setPeriod}
      />
      <Button
        variant="filled"
        label="Upgrade to Pro"
        busy={purchase.isPending}
        onPress={() => purchase.mutate(period)}
      />
    </Column>
  );
}

export function PlanActions({ store }: { store: Store }) {
  const { data: profile } = useProfile();
  const restore = useRestore();
  const end = useEndTestPurchase();
  const isPro = profile?.plan === 'pro';
  const isGiven = isPro && profile.planSource !== 'purchase';
  if (isGiven || !store.acceptsPurchases)
    return <Notice message={isGiven ? 'Whoever runs this server manages your plan.' : HOW_TO_GET_PRO} />;
  return (
    <Column>
      {!isPro && <Upgrade offers={store.offers} />}
      {store.purchase && (
        <Button label="End test purchase" busy={end.isPending} onPress={() => end.mutate()} />
      )}
      <Button
        variant="plain"
        label="Restore purchases"
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
      <Text variant="small" color="quiet" center>
        Purchases on this server are for testing.
      </Text>
    </Column>
  );
}
