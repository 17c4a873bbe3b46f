import { z } from 'zod';

const billingPeriodSchema = z.enum(['monthly', 'annual']);
export type BillingPeriod = z.infer<typeof billingPeriodSchema>;

/** A way to pay for Pro, as a store offers it. */
export interface PlanOffer {
  period: BillingPeriod;
  /** Ready to show, in the store's currency. */
  price: string;
}

/** A store's word that Pro is paid for. */
const entitlementSchema = z.object({
  period: billingPeriodSchema,
  renewsAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The body of `PUT /plan`. Null ends the account's purchase. */
export const planChangeSchema = z.object({ entitlement: entitlementSchema.nullable() });

/** The reply of `GET /plan`. */
export const planTermsSchema = z.object({
  /** Whether this server takes an entitlement from the app. */
  acceptsPurchases: z.boolean(),
  /** The account's purchase, until it lapses. */
  purchase: entitlementSchema.nullable(),
});
export type PlanTerms = z.infer<typeof planTermsSchema>;

export const HOW_TO_GET_PRO =
  'Pro is not sold in this app. Whoever runs this server can give it to your account.';
