import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { planApi } from '@/model/plan/plan.endpoints';
import type { BillingPeriod, Entitlement, PlanOffer, PlanTerms } from '@/model/plan/plan.model';
import { call, messageOf } from '@/utils/api.util';
import { billing, setLocalEntitlement } from '@/utils/billing.util';
import { queryClient } from '@/utils/query-client.util';
import { showToast } from '@/utils/toast.util';

import { setProfile } from './use-profile';
import { usageKey } from './use-usage';

const storeKey = ['store'] as const;

export interface Store extends PlanTerms {
  offers: PlanOffer[];
}

export function useStore(): UseQueryResult<Store> {
  return useQuery({
    queryKey: storeKey,
    queryFn: async ({ signal }) => ({
      ...(await call(planApi.terms, { signal })),
      offers: await billing.getPlans(),
    }),
  });
}

async function savePlan(entitlement: Entitlement | null): Promise<void> {
  const profile = await call(planApi.change, { body: { entitlement } });
  await setLocalEntitlement(null);
  await Promise.all([usageKey, storeKey].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
  setProfile(profile);
}

export function usePurchase(): UseMutationResult<void, Error, BillingPeriod> {
  return useMutation({
    async mutationFn(period: BillingPeriod) {
      const entitlement = await billing.purchase(period);
      if (!entitlement) return;
      await savePlan(entitlement).catch((error: unknown) => {
        throw new Error(
          `Your purchase is kept, but Pro is not on yet. Use Restore purchases. ${messageOf(error)}`,
        );
      });
      showToast("You're on Pro.");
    },
    onError: (error) => showToast(messageOf(error)),
  });
}

/** Finding nothing leaves the plan alone: the operator may have given it. */
export function useRestore(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const entitlement = await billing.restore();
      if (entitlement) await savePlan(entitlement);
      showToast(entitlement ? 'Pro is restored.' : 'No purchase was found to restore.');
    },
    onError: (error) => showToast(`Not restored. ${messageOf(error)}`),
  });
}

export function useEndTestPurchase(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => savePlan(null),
    onError: (error) => showToast(messageOf(error)),
  });
}
