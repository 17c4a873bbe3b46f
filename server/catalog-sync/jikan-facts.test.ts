import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { needsRealData, SHARED } from '../testing/shared-data.ts';
import { show } from '../testing/test-server.ts';
import { minutesOf } from './jikan/jikan-rows.ts';
import { anime, character, episode, named, startMockJikan } from './testing/mock-jikan.ts';
import { startSyncRig } from './testing/sync-rig.ts';

const { server, ctx, source, sync, passDays } = await startSyncRig(startMockJikan, (CATALOG_URL) => ({
  CATALOG_URL,
}));

const title = (malId: number) => ctx.catalog.current.title(`mal-${malId}`);
const SATURDAY_NIGHT = { day: 'Saturdays', time: '01:25', timezone: 'Asia/Tokyo' };

/** The episodes as a viewer who has seen them all gets them. */
async function episodesOf(malId: number): Promise<any[]> {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: `mal-${malId}`, status: 'completed' }]);
  return (await viewer.get(`/episodes?titleId=mal-${malId}`)).episodes;
}

async function weekIn(timeZone: string): Promise<string[]> {
  const { week } = await (await server.signIn({ timeZone })).get('/seasons');
  return week.flatMap(({ day, airings }: any) =>
    airings.map((airing: any) => `${day} ${airing.title.id}:${airing.firstEpisode} ${airing.airsAt}`),
  );
}

test('a title arrives with its cast, relations, links, episodes and summaries', async () => {
  source.shows = [
    anime(1, {
      title_english: 'The Harbour',
      episodes: 2,
      synopsis: 'A town by the sea.',
      studios: named('Studio Tide'),
      genres: named('Drama'),
      themes: named('Workplace'),
      relations: [
        { relation: 'Spin-Off', entry: [{ mal_id: 7, type: 'anime' }] },
        { relation: 'Adaptation', entry: [{ mal_id: 8, type: 'manga' }] },
      ],
      streaming: [
        { name: 'Disney+', url: 'http://streams.example/1' },
        { name: 'Broken', url: 'javascript:1' },
      ],
      characters: [
        character('Supporting', { Japanese: 'Mori, Aki' }, 900),
        character('Main', { English: 'Doe, Jo', Japanese: 'Umi, Rin' }),
      ],
      episodeList: [episode(1, { synopsis: 'A boat comes in.' }), episode(2)],
    }),
    anime(2, { type: 'CM', rating: 'Rx - Hentai' }),
  ];
  await sync();

  const { name, format, startDate, genres, studios, voiceActors, relations, streamingLinks } = title(1);
  assert.deepEqual([name, format, startDate], ['The Harbour', 'tv', '2015-04-04']);
  assert.deepEqual(
    [genres, studios, voiceActors],
    [['Drama', 'Workplace'], ['Studio Tide'], ['Rin Umi', 'Aki Mori']],
  );
  assert.deepEqual(relations, [{ titleId: 'mal-7', type: 'spin_off' }]);
  assert.deepEqual(streamingLinks, [
    { service: 'disneyplus', url: 'https://streams.example/1', regions: [] },
  ]);
  assert.deepEqual([title(2).format, title(2).adult], ['promo', true]);
  assert.equal((await (await server.signIn()).get('/titles/mal-1')).synopsis, 'A town by the sea.');
  assert.deepEqual(
    (await episodesOf(1)).map((row) => [row.name, row.summary]),
    [
      ['Part 1', 'A boat comes in.'],
      ['Part 2', null],
    ],
  );
});

test('durations are read from prose', () => {
  const prose = ['24 min per ep', '1 hr 30 min', '2 hr', '30 sec per ep', 'Unknown'];
  assert.deepEqual(prose.map(minutesOf), [24, 90, 120, 0.5, undefined]);
});

test('a premiere known only by year or month gets no day', async () => {
  const from = '2028-01-01T00:00:00+00:00';
  source.shows = ['2028 to ?', 'Jan 2028 to ?', 'Jan 1, 2028 to ?'].map((string, index) =>
    anime(index + 1, { status: 'Not yet aired', aired: { from, string } }),
  );
  await sync();
  assert.deepEqual(
    [1, 2, 3].map((id) => title(id).startDate),
    ['2028', '2028-01', '2028-01-01'],
  );
});

test('unflagged episodes are Canon only up to the last flagged one, and misnumbered ones are refused', async () => {
  source.shows = [
    anime(1, {
      episodes: 4,
      episodeList: [episode(1), episode(2, { filler: true }), episode(3), episode(4)],
    }),
    anime(2, { episodes: 2, episodeList: [episode(26), episode(27, { filler: true })] }),
  ];
  const { warnings } = await sync();
  assert.deepEqual(
    (await episodesOf(1)).map(({ tag }) => tag),
    ['canon', 'filler', 'unknown', 'unknown'],
  );
  assert.deepEqual(
    (await episodesOf(2)).map(({ tag }) => tag),
    ['unknown', 'unknown'],
  );
  assert.deepEqual(warnings, ['Title 2 has 2 episodes, so those numbered 26, 27 were left out']);

  source.shows[0].episodeList = [episode(1), episode(2), episode(3, { recap: true }), episode(4)];
  passDays(61);
  await sync();
  assert.deepEqual(
    (await episodesOf(1)).map(({ tag }) => tag),
    ['canon', 'canon', 'filler', 'unknown'],
  );
});

test("a sync keeps curators' edits, loaded seeds, actors' spellings and all that the source lacks", async () => {
  const regional = { service: 'prime_jp', url: 'https://streams.example/jp', regions: ['JP'] };
  await server.addToCatalog({
    titles: [
      show(1, {
        episodeCount: 3,
        anilistId: 5,
        synopsis: 'Kept.',
        studios: ['Kept'],
        voiceActors: ['Yuki Sato'],
        streamingLinks: [regional],
      }),
    ],
    episodes: [{ malId: 1, number: 1, seedTag: 'mixed', summary: 'Kept too.' }],
  });
  const curator = await server.signIn({ isCurator: true });
  const links = [{ service: 'netflix', url: 'https://streams.example/curated', regions: [] }];
  await curator.call('PUT', '/curator/links/mal-1', { links });
  await curator.call('PUT', '/curator/tags/seeds', { titleId: 'mal-1', episodes: '2', tag: 'canon' });
  source.shows = [
    anime(1, {
      episodes: 3,
      characters: [character('Main', { Japanese: 'Satou, Yuuki' })],
      streaming: [{ name: 'Netflix', url: 'https://streams.example/new' }],
      episodeList: [1, 2, 3].map((number) => episode(number, { filler: true, synopsis: 'New.' })),
    }),
  ];
  await sync();

  const { name, anilistId, studios, voiceActors, streamingLinks } = title(1);
  assert.deepEqual([name, anilistId, studios, voiceActors], ['Anime 1', 5, ['Kept'], ['Yuki Sato']]);
  assert.deepEqual(
    streamingLinks.map(({ service }) => service),
    ['prime_jp', 'netflix'],
  );
  assert.equal((await curator.get('/titles/mal-1')).synopsis, 'Kept.');
  assert.deepEqual((await curator.get('/curator/links/mal-1')).links, links);
  assert.deepEqual(
    (await episodesOf(1)).map(({ tag, summary }) => `${tag} ${summary}`),
    ['mixed Kept too.', 'canon New.', 'filler New.'],
  );
  await curator.call('DELETE', '/curator/links/mal-1');
});

test('the weekly slot gives air times, which follow a break and end with the show', async () => {
  const airing = anime(3, {
    status: 'Currently Airing',
    episodes: null,
    broadcast: SATURDAY_NIGHT,
    episodeList: [episode(1, { aired: '2027-01-02T00:00:00+00:00' })],
  });
  source.shows = [airing];
  await sync();
  assert.deepEqual(await weekIn('America/Argentina/Buenos_Aires'), [
    '2027-01-08 mal-3:2 2027-01-08T16:25:00.000Z',
  ]);

  airing.episodeList.push(episode(2, { aired: '2027-01-16T00:00:00+00:00' }));
  passDays(7);
  await sync();
  assert.deepEqual(await weekIn('Asia/Tokyo'), ['2027-01-16 mal-3:2 2027-01-15T16:25:00.000Z']);

  Object.assign(airing, { status: 'Finished Airing', episodes: 2 });
  passDays(7);
  await sync();
  assert.deepEqual(await weekIn('Asia/Tokyo'), []);
  assert.equal(title(3).lastListedEpisode, 2);
});

test('a premiere with no episode list airs in its slot, and moves with its date', async () => {
  const on = (day: number) => ({ from: `2027-01-${day}T00:00:00+00:00`, string: `Jan ${day}, 2027 to ?` });
  const firstAiring = () => new Date(title(4).scheduledEpisodes[0].airsAt).toISOString();
  source.shows = [anime(4, { status: 'Not yet aired', broadcast: SATURDAY_NIGHT, aired: on(16) })];
  await sync();
  assert.equal(firstAiring(), '2027-01-15T16:25:00.000Z');

  source.shows[0].aired = on(30);
  passDays(1.1);
  await sync();
  assert.equal(firstAiring(), '2027-01-29T16:25:00.000Z');
});

test('recorded replies are read', needsRealData, async () => {
  const recorded = (name: string) =>
    JSON.parse(readFileSync(join(SHARED, `services/samples/jikan-${name}.json`), 'utf8'));
  const mushishi = { ...recorded('anime').data, relations: recorded('relations').data };
  const replies = new Map<string, unknown>([
    ['/top/anime?filter=airing&page=1', recorded('schedules')],
    ['/seasons/upcoming?page=1', recorded('seasons-upcoming')],
    ['/anime/457/characters', recorded('characters')],
    ['/anime/457/episodes?page=1', recorded('episodes')],
    ['/anime/457/episodes?page=2', recorded('episodes')],
    ['/anime/457/episodes/1', recorded('episode')],
  ]);
  const records = [mushishi, ...recorded('schedules').data, ...recorded('seasons-upcoming').data];
  source.shows = records.map((record) => ({ ...record, characters: [], episodeList: [] }));
  source.intercept = (path) => (replies.has(path) ? { body: replies.get(path) } : undefined);
  server.setTime('2022-12-28T00:00:00Z');

  const { titles, summaries, warnings } = await sync();
  assert.deepEqual({ titles, summaries, warnings }, { titles: 7, summaries: 1, warnings: [] });
  const { episodeMinutes, lastListedEpisode, voiceActors, relations } = title(457);
  assert.deepEqual([episodeMinutes, lastListedEpisode, voiceActors.length, relations.length], [25, 26, 4, 4]);
  assert.deepEqual([title(51535).startDate, title(40357).startDate], ['2023', null]);
  assert.equal(title(49387).scheduledEpisodes[0].airsAt, Date.parse('2023-01-10T00:30:00+09:00'));
  assert.equal((await episodesOf(457))[0].summary, recorded('episode').data.synopsis);
});
