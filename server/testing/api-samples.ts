// What the API walker cannot learn from the schemas: ids that exist, and the calls that must come first.
import { randomUUID } from 'node:crypto';

import { codeInLink } from '../../model/auth/link.model.ts';
import { importRows } from '../import/testing/imports.ts';
import { signIn, type ApiClient } from './api-client.ts';
import type { Fields } from './api-walker.ts';

/** The fields that name one title of the catalogue, which must have a first episode. */
export function fieldsFor(titleId: string, franchiseId = titleId): Fields {
  return {
    titleId,
    titleIds: titleId,
    'titles.id': titleId,
    franchiseId,
    episodeId: `${titleId}:1`,
    'episodes.id': `${titleId}:1`,
    episodes: '1',
    country: 'US',
    regions: ['US'],
  };
}

/** Prepares one operation with the account that will call it, and gives its further fields. */
type Recipe = (caller: ApiClient, fields: Fields) => Promise<Fields> | Fields;

const bytes = (text: string) => new TextEncoder().encode(text);
const exportFile: Recipe = async (caller) => ({ body: bytes(await caller.get('/export')) });
const backupFile: Recipe = async (caller) => ({ body: bytes(JSON.stringify(await caller.get('/backup'))) });

const importJob: Recipe = async (caller, fields) => {
  const { id } = await caller.call('POST', '/import/file', (await exportFile(caller, fields)).body);
  return { 'import.id': id };
};

const finishedImport: Recipe = async (caller, fields) => {
  const rows = [{ id: String(fields.titleId).replace('mal-', ''), status: 'Plan to Watch' }];
  return { 'import.id': (await importRows(caller, rows)).id };
};

const convention: Recipe = async (caller) => {
  const entry = {
    name: randomUUID(),
    city: 'Lyon',
    country: 'FR',
    startDate: '2999-01-01',
    endDate: '2999-01-02',
  };
  return { 'conventions.id': (await caller.call('POST', '/conventions', entry)).id };
};

const deviceLink: Recipe = async (caller) => ({
  code: codeInLink((await caller.call('POST', '/devices/link')).url),
});
const otherAccount: Recipe = async ({ url }) => ({ uid: (await signIn(url)).uid });

export const RECIPES: Record<string, Recipe> = {
  'POST /auth/link': deviceLink,
  'POST /auth/owner': deviceLink,
  'DELETE /devices/{id}': () => ({ 'devices.id': randomUUID() }),
  'PATCH /server/accounts/{uid}': otherAccount,
  'POST /server/accounts/{uid}/link': otherAccount,
  'DELETE /server/accounts/{uid}': otherAccount,
  'POST /assistant/messages/{id}/reveal': () => ({ 'messages.id': 1 }),
  'POST /reveal': (_, { titleId }) => ({ kind: 'synopsis', id: titleId }),
  'POST /sync': (_, { titleId }) => ({
    writes: [
      { id: randomUUID(), op: 'list', payload: { titleId, rating: 7 }, updatedAt: new Date().toISOString() },
    ],
  }),
  'POST /import/file': exportFile,
  'POST /backup/check': backupFile,
  'POST /backup/restore': backupFile,
  'GET /import/{id}': importJob,
  'GET /import/{id}/kept': finishedImport,
  'POST /import/{id}/undo': finishedImport,
  'POST /import/{id}/cancel': importJob,
  'POST /import/{id}/dismiss': importJob,
  'GET /calendar/{key}/shows.ics': (caller) => caller.call('PUT', '/calendar'),
  'PUT /conventions/{id}': convention,
  'DELETE /conventions/{id}': convention,
  'GET /auth/{provider}/start': ({ url }) => ({
    redirect_uri: `${url}/sign-in`,
    code_challenge: 'c'.repeat(43),
  }),
  'GET /compare': async ({ url }, { titleId }) => {
    const friend = await signIn(url);
    await friend.sync('list', [{ titleId, status: 'completed', rating: 10 }]);
    return { code: (await friend.call('POST', '/taste-card')).card.code };
  },
  'PUT /curator/paths/{franchiseId}': async (caller, { franchiseId }) => ({
    body: await caller.get(`/curator/paths/${franchiseId}`),
  }),
  'PUT /server/catalog/client-id': () => ({ clientId: 'sample-client-id' }),
  'PUT /curator/links/{titleId}': () => ({ links: [] }),
  'DELETE /curator/tags/voters/{uid}': (caller) => ({ uid: caller.uid }),
  'PUT /curator/tags/barred/{uid}': async ({ url }) => ({ uid: (await signIn(url)).uid }),
  'DELETE /curator/tags/barred/{uid}': (caller) => ({ uid: caller.uid }),
};

/** Operations whose work needs an outside service or the terminal, with the refusal that they give without. */
export const REFUSED_WITHOUT_SERVICES: Record<string, number> = {
  'POST /auth/owner': 410,
  'POST /import': 422,
  'POST /assistant/messages/{id}/reveal': 404,
  'PUT /server/catalog/client-id': 424,
  'GET /auth/{provider}/start': 404,
  'GET /auth/{provider}/callback': 404,
  'POST /auth/{provider}/callback': 404,
};
