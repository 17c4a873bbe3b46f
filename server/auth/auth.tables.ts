import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { LinkKind } from '../../model/auth/link.model.ts';
import type { Platform } from '../../model/auth/session.model.ts';
import { instant } from '../db/columns.ts';
import { owner, profiles } from '../profile/profile.tables.ts';
import type { Verified } from './openid.ts';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Names the session in its viewer's list of devices. */
    id: uuid().notNull().defaultRandom(),
    uid: owner(),
    device: text(),
    /** Opened by a name alone, so it counts only while that is allowed. */
    byName: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.uid)],
);

/** The tokens of accounts deleted lately, so that their devices can be told why they are signed out. */
export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text().primaryKey(),
  deletedAt: instant().notNull(),
});

/** A single-use link that signs its opener in. */
export const signInLinks = pgTable(
  'sign_in_links',
  {
    codeHash: text().primaryKey(),
    kind: text().$type<LinkKind>().notNull(),
    /** The account that it opens. Until they are used, the other two kinds have none. */
    uid: text().references(() => profiles.uid, { onDelete: 'cascade' }),
    /** Set by its use: a secret of the device that opened it, which may ask again if the answer is lost. */
    openerHash: text(),
    expiresAt: instant().notNull(),
  },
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
