import type { Endpoints } from '../api/endpoint.model.ts';
import { profileSchema } from '../profile/profile.model.ts';
import { planChangeSchema, planTermsSchema } from './plan.model.ts';

export const planApi = {
  terms: { method: 'GET', path: '/plan', reply: planTermsSchema },
  change: { method: 'PUT', path: '/plan', body: planChangeSchema, reply: profileSchema },
} as const satisfies Endpoints;
