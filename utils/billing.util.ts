import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { isFuture } from 'date-fns/isFuture';

import { planApi } from '@/model/plan/plan.endpoints';
import type { BillingPeriod, Entitlement, PlanOffer } from '@/model/plan/plan.model';

import { call } from './api.util';
import { currentUid } from './session.util';

export interface Billing {
  getPlans: () => Promise<PlanOffer[]>;
  /** Null if the viewer backs out. */
  purchase: (plan: BillingPeriod) => Promise<Entitlement | null>;
  /** Asks the store for earlier purchases. */
  restore: () => Promise<Entitlement | null>;
  /** What this device already knows. */
  entitlement: () => Promise<Entitlement | null>;
}

const ownKey = (): string => `local-entitlement:${currentUid()}`;
const MONTHS: Record<BillingPeriod, number> = { monthly: 1, annual: 12 };

/** What this device holds for the account: a purchase that the server has not heard of yet. */
export const setLocalEntitlement = (entitlement: Entitlement | null): Promise<void> =>
  entitlement
    ? AsyncStorage.setItem(ownKey(), JSON.stringify(entitlement))
    : AsyncStorage.removeItem(ownKey());

async function readEntitlement(): Promise<Entitlement | null> {
  const entitlement: Entitlement | null = JSON.parse((await AsyncStorage.getItem(ownKey())) ?? 'null');
  return entitlement && isFuture(entitlement.renewsAt) ? entitlement : null;
}

/** The local Billing charges nothing. The server plays the store, which keeps purchases by account. */
export const billing: Billing = {
  getPlans: async () => [
    { period: 'monthly', price: 'No charge' },
    { period: 'annual', price: 'No charge' },
  ],
  async purchase(period) {
    const entitlement = { period, renewsAt: addMonths(new Date(), MONTHS[period]).toISOString() };
    await setLocalEntitlement(entitlement);
    return entitlement;
  },
  restore: async () => (await call(planApi.terms)).purchase ?? readEntitlement(),
  entitlement: readEntitlement,
};
