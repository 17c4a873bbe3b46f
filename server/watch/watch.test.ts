import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { show, startTestServer } from '../testing/test-server.ts';

const link = (service: string, regions: string[] = []) => ({
  service,
  url: `https://${service}.example/show`,
  regions,
});
const titles = [
  show(1, { streamingLinks: [link('prime_jp', ['JP']), link('netflix'), link('crunchyroll')] }),
  show(2, { streamingLinks: [link('netflix')] }),
  show(3, { streamingLinks: [{ service: 'Lantern TV', url: 'http://lantern.example/3' }] }),
  show(4, { name: 'Tom & Rin #2' }),
];
const server = await startTestServer({ titles });
after(server.stop);
const curator = await server.signIn({ isCurator: true });

async function servicesFor(titleId: string, profile: Parameters<typeof server.signIn>[0]) {
  const { items } = await (await server.signIn(profile)).get(`/watch?titleIds=${titleId}`);
  return items[0].links.map(({ service }: any) => service);
}

test('links follow the region, with owned services first', async () => {
  assert.deepEqual(await servicesFor('mal-1', { region: 'US' }), ['netflix', 'crunchyroll']);
  assert.deepEqual(await servicesFor('mal-1', { region: 'JP' }), ['prime_jp', 'netflix']);
  assert.deepEqual(await servicesFor('mal-1', { region: 'CN' }), []);
  const owner = { region: 'US', ownedServices: ['Crunchyroll', 'prime_jp'] };
  assert.deepEqual(await servicesFor('mal-1', owner), ['crunchyroll', 'netflix']);
});

test("a title with no link gets searches on the viewer's services, or else on the region's", async () => {
  async function searchesOf(titleId: string, profile: Parameters<typeof server.signIn>[0]) {
    const { items } = await (await server.signIn(profile)).get(`/watch?titleIds=${titleId}`);
    return items[0].searches.map(({ url }: any) => url);
  }
  assert.deepEqual(await searchesOf('mal-4', { region: 'GB', ownedServices: ['hulu', 'netflix'] }), [
    'https://www.netflix.com/search?q=Tom%20%26%20Rin%20%232',
  ]);
  assert.equal((await searchesOf('mal-4', { region: 'US' })).length, 6);
  assert.deepEqual(await searchesOf('mal-4', { region: 'CN' }), []);
  assert.deepEqual(await searchesOf('mal-1', { region: 'US' }), []);
});

test('one call answers for a page of titles, in the order asked', async () => {
  const viewer = await server.signIn({ region: 'US' });
  const { items } = await viewer.get('/watch?titleIds=mal-2,mal-404,mal-1');
  const counts = items.map(({ titleId, links }: any) => `${titleId} ${links.length}`);
  assert.deepEqual(counts, ['mal-2 1', 'mal-404 0', 'mal-1 2']);
  assert.equal((await viewer.request('GET', `/watch?titleIds=${Array(101).fill('mal-1')}`)).status, 400);
});

test('an unknown service is offered, over https, once a curator gives it regions', async () => {
  assert.deepEqual(await servicesFor('mal-3', { region: 'BR' }), []);
  await curator.call('PUT', '/curator/services/lanterntv', {
    name: 'Lantern',
    coverage: 'only',
    regions: ['BR'],
  });
  const { items } = await (await server.signIn({ region: 'BR' })).get('/watch?titleIds=mal-3');
  assert.deepEqual(items[0].links, [
    { service: 'lanterntv', serviceName: 'Lantern', url: 'https://lantern.example/3', owned: false },
  ]);
  await curator.call('DELETE', '/curator/services/lanterntv');
  assert.deepEqual(await servicesFor('mal-3', { region: 'BR' }), []);
});

test("a curator's links outlast a catalogue reload, until they are reset", async () => {
  await curator.call('PUT', '/curator/links/mal-2', { links: [link('hulu', ['DE'])] });
  await server.addToCatalog({ titles });
  assert.deepEqual(await servicesFor('mal-2', { region: 'DE' }), ['hulu']);
  assert.deepEqual(await servicesFor('mal-2', { region: 'US' }), []);
  assert.equal((await curator.get('/curator/links/mal-2')).edited, true);
  await curator.call('DELETE', '/curator/links/mal-2');
  assert.deepEqual(await servicesFor('mal-2', { region: 'US' }), ['netflix']);
});

test('a bad link is refused with its cause', async () => {
  for (const [change, cause] of [
    [{ url: 'http://hulu.example/1' }, /https/],
    [{ url: 'javascript:alert(1)' }, /https/],
    [{ url: 'https://hulu.example@other.example/' }, /https/],
    [{ regions: ['USA'] }, /two-letter/],
    [{ service: 'nowhere' }, /Add the service nowhere/],
  ] as const) {
    const reply = await curator.request('PUT', '/curator/links/mal-2', {
      links: [{ ...link('hulu'), ...change }],
    });
    assert.equal(reply.status, 400);
    assert.match(reply.body.message, cause);
  }
  assert.equal((await curator.request('PUT', '/curator/links/mal-404', { links: [] })).status, 404);
});

test('only a curator edits links and services', async () => {
  const viewer = await server.signIn();
  for (const path of ['/curator/links/mal-2', '/curator/services/netflix']) {
    for (const method of ['PUT', 'DELETE'])
      assert.equal((await viewer.request(method, path, {})).status, 403);
  }
});

test('of two curators who save one title’s links or one service at once, the second is told', async () => {
  const { links: was } = await curator.get('/curator/links/mal-2');
  const save = (service: string) =>
    curator.request('PUT', '/curator/links/mal-2', { links: [...was, link(service)], was });
  const services = ['hulu', 'hidive'];
  const statuses = (await Promise.all(services.map(save))).map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [200, 409]);
  const kept = services[statuses.indexOf(200)];
  assert.deepEqual(await servicesFor('mal-2', { region: 'US' }), ['netflix', kept]);
  assert.equal((await save(kept)).status, 200);

  const hulu = (await curator.get('/services')).services.find(({ id }) => id === 'hulu');
  const saveHulu = async (regions: string[]) =>
    (await curator.request('PUT', '/curator/services/hulu', { ...hulu, regions, was: hulu })).status;
  assert.deepEqual([await saveHulu(['US', 'JP']), await saveHulu(['US', 'CA'])], [200, 409]);
});

test('a region typed as UK matches viewers in GB, and one that is no country is refused', async () => {
  const saveIn = (region: string) =>
    curator.request('PUT', '/curator/links/mal-2', { links: [link('hulu', [region])] });
  await saveIn('UK');
  assert.deepEqual(await servicesFor('mal-2', { region: 'GB' }), ['hulu']);
  for (const region of ['EU', 'JA'])
    assert.match((await saveIn(region)).body.message, new RegExp(`^${region} is not a country`));
});

test('a service that a curator added cannot be reset from under its links', async () => {
  await curator.call('PUT', '/curator/services/local', { name: 'Local', coverage: 'only', regions: ['UK'] });
  await curator.call('PUT', '/curator/links/mal-2', { links: [link('local')] });
  assert.match(
    (await curator.request('DELETE', '/curator/services/local')).body.message,
    /remove them from Show 2\.$/,
  );
  assert.deepEqual(await servicesFor('mal-2', { region: 'GB' }), ['local']);
  await curator.call('DELETE', '/curator/links/mal-2');
  await curator.call('DELETE', '/curator/services/local');
});
