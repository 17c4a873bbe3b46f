import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';

import type { BillingPeriod, Entitlement, PlanOffer } from '@/model/plan/plan.model';

export interface Billing {
  getPlans: () => Promise<PlanOffer[]>;
  /** Null if the viewer backs out. */
  purchase: (plan: BillingPeriod) => Promise<Entitlement | null>;
  /** Asks the store for earlier purchases. */
  restore: () => Promise<Entitlement | null>;
  /** What this device already knows. */
  entitlement: () => Promise<Entitlement | null>;
}

const KEY = 'local-entitlement';
const MONTHS: Record<BillingPeriod, number> = { monthly: 1, annual: 12 };

export const setLocalEntitlement = (entitlement: Entitlement | null): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(entitlement));

const readEntitlement = async (): Promise<Entitlement | null> =>
  JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');

/** The local Billing charges nothing and keeps its entitlement on the device. */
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
  restore: readEntitlement,
  entitlement: readEntitlement,
};
