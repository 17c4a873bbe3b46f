import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { readSettings } from '../settings.ts';
import type { ApiClient } from '../testing/api-client.ts';
import { show, startTestServer } from '../testing/test-server.ts';
import { servicesOf } from './sources/services.ts';
import { jobWhen, listOf, numbersTo, runJob, skippedNames, tally } from './testing/imports.ts';
import { anilistError, startListServices } from './testing/mock-services.ts';

const services = await startListServices();
const server = await startTestServer({
  env: services.env,
  titles: [
    ...numbersTo(3000).map((id) => show(id, { anilistId: 10_000 + id, episodeCount: 24 })),
    show(20_001, { episodeCount: 12, relations: [{ malId: 20_002, type: 'sequel' }] }),
    show(20_002, { episodeCount: 14 }),
    show(20_003, { episodeCount: 12, relations: [{ malId: 29_999, type: 'sequel' }] }),
    show(20_004, { episodeCount: 25 }),
  ],
  episodes: [{ malId: 1, number: 24, name: 'The last one', summary: 'It ends.' }],
});
after(() => server.stop().finally(services.stop));

async function importAs(service: string, username: string, viewer?: ApiClient) {
  viewer ??= await server.signIn();
  return { viewer, job: await runJob(viewer, '/import', { service, username }) };
}

const detailsOf = ({ onHold, startedOn, finishedOn, rewatches, notes, tags }: any) => [
  onHold,
  startedOn,
  finishedOn,
  rewatches,
  notes,
  tags,
];

describe('MyAnimeList', { concurrency: true }, () => {
  test('a show that the service flags as unsafe is imported', async () => {
    services.mal.set('flagged', [
      { id: 2, flagged: true, status: 'on_hold', num_episodes_watched: 5, score: 8 },
    ]);
    const { viewer } = await importAs('mal', 'flagged');
    assert.deepEqual(await listOf(viewer), { 'mal-2': ['watching', 5, 5, 8] });
  });

  test('On hold, dates, comments, tags, rewatches and priority are asked for and kept', async () => {
    const listed = {
      start_date: '2017-10',
      finish_date: '2018-01-02',
      num_times_rewatched: 2,
      comments: 'Slow start',
    };
    services.mal.set('detailed', [
      { id: 2, status: 'on_hold', ...listed, tags: ['dub', 'with Mum'], priority: 2 },
    ]);
    const { viewer } = await importAs('mal', 'detailed');
    assert.deepEqual(detailsOf(await viewer.entry('mal-2')), [
      true,
      '2017-10',
      '2018-01-02',
      2,
      'Slow start',
      ['dub', 'with Mum'],
    ]);
    assert.match(await viewer.get('/export'), /<my_priority>HIGH</);
  });

  test('a rewatch at 3 of 24 is Watching at 3, with nothing shielded', async () => {
    services.mal.set('again', [{ id: 1, status: 'completed', is_rewatching: true, num_episodes_watched: 3 }]);
    const { viewer } = await importAs('mal', 'again');
    assert.deepEqual(await listOf(viewer), { 'mal-1': ['watching', 3, 24, null] });
    assert.equal((await viewer.get('/episodes?titleId=mal-1')).episodes.at(-1).summary, 'It ends.');
  });

  test('3,526 entries in 4 pages arrive whole after a 429 on page 2', async () => {
    services.mal.set(
      'long',
      numbersTo(3526).map((id) => ({ id })),
    );
    const throttled = { status: 429, body: {}, headers: { 'retry-after': '2' } };
    services.faults.set('long', (_page, earlier) => (earlier === 1 ? throttled : undefined));
    const viewer = await server.signIn();
    const waiting = await jobWhen(
      viewer,
      await viewer.call('POST', '/import', { username: 'long' }),
      (job) => job.error,
    );
    assert.deepEqual(
      [waiting.error, waiting.found],
      ['MyAnimeList is busy. The import will retry by itself.', 1000],
    );
    const job = await jobWhen(viewer, waiting);
    assert.deepEqual([...tally(job), job.error], ['done', 3000, 526, undefined]);
    assert.deepEqual(services.pagesAsked('long'), [1, 2, 2, 3, 4]);
    assert.equal(Object.keys(await listOf(viewer)).length, 3000);
  });

  test('a private or missing user fails, and a list that turns private midway changes nothing', async () => {
    services.mal.set('hidden', 'private');
    services.mal.set(
      'closing',
      numbersTo(1001).map((id) => ({ id })),
    );
    services.faults.set('closing', (page) => void (page === 2 && services.mal.set('closing', 'private')));
    for (const username of ['hidden', 'nobody', 'closing']) {
      const { viewer, job } = await importAs('mal', username);
      assert.deepEqual(
        [job.state, job.error, await listOf(viewer)],
        ['failed', 'User not found or private', {}],
      );
    }
  });

  test('an entry that a later page repeats counts once', async () => {
    services.mal.set(
      'shifted',
      [...numbersTo(1000), 1000, 1001].map((id) => ({ id: id + 5000 })),
    );
    assert.deepEqual(tally((await importAs('mal', 'shifted')).job), ['done', 0, 1001]);
  });

  test('neither a next address nor a redirect leads off the configured service', async (t) => {
    const elsewhere = await startListServices();
    t.after(elsewhere.stop);
    const address = `${elsewhere.url}/v2/users/lured/animelist?offset=1000`;
    const first = {
      data: [{ node: { id: 1, title: 'Show 1' }, list_status: {} }],
      paging: { next: address },
    };
    const replies = [
      { status: 200, body: first },
      { status: 302, body: '', headers: { location: address } },
    ];
    services.mal.set('lured', []);
    services.faults.set('lured', (_page, earlier) => replies[earlier]);
    assert.deepEqual(tally((await importAs('mal', 'lured')).job), ['done', 1, 0]);
    assert.deepEqual([services.pagesAsked('lured'), elsewhere.pagesAsked('lured')], [[1, 2, 2], []]);
  });

  test('a refused client id is named as the cause', async () => {
    const source = (
      await servicesOf({ ...server.ctx, settings: readSettings({ ...services.env, MAL_CLIENT_ID: 'wrong' }) })
    ).get('mal');
    await assert.rejects(source!('someone', ''), /refused this server's client id/);
  });

  test('a rating and a status set here outlast a source that has changed since', async () => {
    services.mal.set('dated', [{ id: 1, num_episodes_watched: 3, score: 6 }]);
    const { viewer } = await importAs('mal', 'dated');
    await viewer.sync('list', [{ titleId: 'mal-1', status: 'dropped', rating: 9 }]);
    for (const episode of [4, 5]) {
      services.mal.set('dated', [
        { id: 1, num_episodes_watched: episode, score: 6, updated_at: '2999-01-01T00:00:00+00:00' },
      ]);
      assert.equal((await importAs('mal', 'dated', viewer)).job.kept, 1);
      assert.deepEqual(await listOf(viewer), { 'mal-1': ['dropped', episode, episode, 9] });
    }
  });
});

describe('AniList', { concurrency: true }, () => {
  test('an entry with no MyAnimeList id is matched by its AniList id, or skipped and named', async () => {
    services.anilist.set('three', [
      { mediaId: 77, idMal: 1 },
      { mediaId: 10_002, idMal: null },
      { mediaId: 99_999, idMal: null },
    ]);
    const { viewer, job } = await importAs('anilist', 'three');
    assert.deepEqual(tally(job), ['done', 2, 1]);
    assert.deepEqual(Object.keys(await listOf(viewer)).sort(), ['mal-1', 'mal-2']);
    assert.deepEqual(await skippedNames(viewer), ['Media 99999']);
  });

  test('scores of 85, 3 and 0 become 9, 1 and unrated; Paused and Repeating become Watching', async () => {
    services.anilist.set('scores', [
      { mediaId: 1, idMal: 1, score: 85, status: 'REPEATING', progress: 3 },
      { mediaId: 2, idMal: 2, score: 3, status: 'PAUSED', progress: 6 },
      { mediaId: 3, idMal: 3, score: 0, status: 'PLANNING' },
    ]);
    assert.deepEqual(await listOf((await importAs('anilist', 'scores')).viewer), {
      'mal-1': ['watching', 3, 24, 9],
      'mal-2': ['watching', 6, 6, 1],
      'mal-3': ['planned', 0, 0, null],
    });
  });

  test('Paused, dates, notes, rewatches and custom lists are asked for and kept', async () => {
    const dates = {
      startedAt: { year: 2017, month: null, day: null },
      completedAt: { year: 2018, month: 1, day: 2 },
    };
    services.anilist.set('detailed', [
      { mediaId: 2, idMal: 2, status: 'PAUSED', ...dates, repeat: 1, notes: 'Later', customLists: ['Cosy'] },
    ]);
    const { viewer } = await importAs('anilist', 'detailed');
    assert.deepEqual(detailsOf(await viewer.entry('mal-2')), [
      true,
      '2017',
      '2018-01-02',
      1,
      'Later',
      ['Cosy'],
    ]);
  });

  test('an entry that spans two titles fills the first and goes on in its sequel, or says that it cannot', async () => {
    services.anilist.set(
      'spanning',
      [20_001, 20_003].map((id) => ({ mediaId: id, idMal: id, progress: 20, episodes: 26 })),
    );
    const { viewer, job } = await importAs('anilist', 'spanning');
    assert.deepEqual(await listOf(viewer), {
      'mal-20001': ['completed', 12, 12, null],
      'mal-20002': ['watching', 8, 8, null],
      'mal-20003': ['completed', 12, 12, null],
    });
    assert.match(job.warning, /^Show 20003 has 12 episodes here, and you are at 20 on AniList[^\n]*$/);
  });

  test('two entries of one title are put together, in either order and across pages', async () => {
    const parts = [
      { mediaId: 50_001, idMal: 20_004, status: 'COMPLETED', progress: 13, episodes: 13 },
      { mediaId: 50_002, idMal: 20_004, status: 'PLANNING', episodes: 12 },
    ];
    const between = numbersTo(500).map((id) => ({ mediaId: 60_000 + id, idMal: null }));
    for (const list of [parts, [parts[1], ...between, parts[0]], [parts[0]]]) {
      services.anilist.set('parts', list);
      const { viewer, job } = await importAs('anilist', 'parts');
      assert.deepEqual(
        [job.imported, await listOf(viewer)],
        [1, { 'mal-20004': ['watching', 13, 13, null] }],
      );
    }
  });

  test('where AniList counts an episode more, the shield stays one behind', async () => {
    services.anilist.set('zero', [
      { mediaId: 1, idMal: 20_001, progress: 6, episodes: 13 },
      { mediaId: 2, idMal: 20_003, status: 'COMPLETED', progress: 13, episodes: 13 },
    ]);
    assert.deepEqual(await listOf((await importAs('anilist', 'zero')).viewer), {
      'mal-20001': ['watching', 5, 5, null],
      'mal-20003': ['completed', 12, 12, null],
    });
  });

  test('a title only in a custom list, and one in two lists, are each imported once', async () => {
    services.anilist.set('custom', [
      { mediaId: 1, idMal: 1, status: 'DROPPED', customLists: ['Odd'], hiddenFromStatusLists: true },
      { mediaId: 2, idMal: 2, status: 'COMPLETED', customLists: ['Odd'] },
    ]);
    const { viewer, job } = await importAs('anilist', 'custom');
    assert.deepEqual(tally(job), ['done', 2, 0]);
    assert.deepEqual(await listOf(viewer), {
      'mal-1': ['dropped', 0, 0, null],
      'mal-2': ['completed', 24, 24, null],
    });
  });

  test('a private or missing user fails, in whichever shape the error comes', async () => {
    const nested = {
      data: { MediaListCollection: null },
      errors: [{ message: 'Private User', status: 404 }],
    };
    for (const reply of [undefined, anilistError(404, 'Private User'), { status: 200, body: nested }]) {
      services.faults.set('unseen', () => reply);
      assert.equal((await importAs('anilist', 'unseen')).job.error, 'User not found or private');
    }
  });

  test("every chunk is read, and the service's cap is told", async () => {
    services.anilist.set(
      'chunks',
      numbersTo(501).map((id) => ({ mediaId: id, idMal: id })),
    );
    const { job } = await importAs('anilist', 'chunks');
    assert.deepEqual([...tally(job), job.warning], ['done', 501, 0, undefined]);
    services.anilist.set(
      'capped',
      numbersTo(11_200).map((id) => ({ mediaId: id, idMal: id })),
    );
    const last = await (await servicesOf(server.ctx)).get('anilist')!('capped', '22');
    assert.equal(last.next, null);
    assert.match(last.warning!, /only the 11,000 entries/);
  });
});

test('only a plain username is sent to a service', async () => {
  const viewer = await server.signIn();
  for (const username of ['', '@me', '../anime', 'a?b', 'x'.repeat(33)])
    assert.equal((await viewer.request('POST', '/import', { username })).status, 400, username);
});
