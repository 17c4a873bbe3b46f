import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { Platform } from '../../model/auth/session.model.ts';
import { instant } from '../db/columns.ts';
import { owner } from '../profile/profile.tables.ts';
import type { Verified } from './openid.ts';

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), uid: owner(), createdAt: instant().notNull() },
  (table) => [index().on(table.uid)],
);

/** A platform sign-in under way. It lives for minutes, and each step can be taken once. */
export const signInAttempts = pgTable('sign_in_attempts', {
  /** First the `state` sent to the provider, then the one-time code given to the app; hashed. */
  keyHash: text().primaryKey(),
  provider: text().$type<Platform>().notNull(),
  nonce: text().notNull(),
  returnTo: text().notNull(),
  appState: text().notNull(),
  codeChallenge: text().notNull(),
  /** Set once the provider has vouched for someone. */
  verified: jsonb().$type<Verified>(),
  expiresAt: instant().notNull(),
});

/** The refresh token that a provider gave, kept only to revoke it when the account is deleted. */
export const platformGrants = pgTable('platform_grants', {
  uid: owner().primaryKey(),
  provider: text().$type<Platform>().notNull(),
  refreshToken: text().notNull(),
});
