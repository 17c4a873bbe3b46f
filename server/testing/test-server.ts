import type { z } from 'zod';

import { episodeRowSchema, titleRowSchema } from '../catalog-load/catalog-rows.ts';
import { announceChange } from '../catalog/announce-change.ts';
import { writeEpisodes, writeTitles } from '../catalog-load/catalog-writer.ts';
import { parseShipped, type Shipped } from '../catalog/shipped.ts';
import { openContext } from '../context.ts';
import { changeProfile } from '../profile/profile.service.ts';
import { readProfile } from '../profile/viewer.ts';
import type { Viewer } from '../profile/profile.tables.ts';
import { serve } from '../serve.ts';
import { readSettings } from '../settings.ts';
import { ApiClient, signIn, type Account } from './api-client.ts';
import { freePort } from './free-port.ts';
import { createTestDatabase } from './test-database.ts';

export interface TestCatalog {
  titles?: z.input<typeof titleRowSchema>[];
  episodes?: z.input<typeof episodeRowSchema>[];
}

/** A catalogue row for a finished 12-episode series, with whatever else the test needs. */
export function show(
  malId: number,
  facts: Partial<z.input<typeof titleRowSchema>> = {},
): z.input<typeof titleRowSchema> {
  return {
    malId,
    name: `Show ${malId}`,
    format: 'tv',
    status: 'finished',
    startDate: '2010-04-01',
    episodeCount: 12,
    episodeMinutes: 24,
    popularity: 100_000,
    score: 8,
    ...facts,
  };
}

/** The real server on a new database and a free port, with local sign-in and no outside service. */
export async function startTestServer({
  env,
  shipped,
  ...catalog
}: TestCatalog & { env?: Record<string, string>; shipped?: Shipped } = {}) {
  const database = await createTestDatabase();
  let clockOffset = 0;
  // Nothing listens there, so a client id that a test enters reaches no real service.
  const MAL_URL = `http://127.0.0.1:${await freePort()}`;
  const settings = readSettings({
    MAL_URL,
    PORT: '0',
    DEV_SIGN_IN: '1',
    LOG_LEVEL: 'error',
    ...database.env,
    ...env,
  });
  // Made-up titles borrow real ids, so the real paths and arcs stay out of their way.
  const guides = shipped ?? (catalog.titles && parseShipped());
  const ctx = await openContext(settings, () => new Date(Date.now() + clockOffset), guides);

  async function addToCatalog({ titles = [], episodes = [] }: TestCatalog) {
    await writeTitles(
      ctx.db,
      titles.map((row) => titleRowSchema.parse(row)),
    );
    await writeEpisodes(
      ctx.db,
      episodes.map((row) => episodeRowSchema.parse(row)),
    );
    await announceChange(ctx.db);
    await ctx.catalog.refresh();
  }

  await addToCatalog(catalog);
  const { app, url, stop } = await serve(ctx);
  return {
    ctx,
    app,
    url,
    addToCatalog,
    /** A client with no token. */
    stranger: new ApiClient(url),
    /** Moves the server's clock, which then runs on. */
    setTime(time: string | Date) {
      clockOffset = new Date(time).getTime() - Date.now();
    },
    /** Signs in; anything beyond the account is written straight to the profile, such as `isCurator`. */
    async signIn({ subject, region, timeZone, ...profile }: Account & Partial<Viewer> = {}) {
      const client = await signIn(url, { subject, region, timeZone });
      client.now = ctx.now;
      await changeProfile(ctx.db, client.uid, { isOwner: false, ...profile });
      client.profile = await readProfile(ctx, client.uid);
      return client;
    },
    async stop() {
      await stop();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
