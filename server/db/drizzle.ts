import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import type { Db } from './database.ts';

export const drizzleOn = (client: pg.Pool | pg.PoolClient | pg.Client): Db =>
  drizzle({ client, casing: 'snake_case' }) as unknown as Db;
