import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDetails, draftOf } from './details-form.util.ts';
import { shelve, sortEntries, tellApart, type Order } from './shelves.util.ts';

const entry = (name: string, fields = {}, facts = {}): any => ({
  ...{ titleId: name, status: 'watching', progress: 1, furthest: 1, rating: null, source: 'manual' },
  title: { id: name, name, episodeCount: 12, startDate: null, ...facts },
  updatedAt: '2026-01-01T00:00:00Z',
  ...fields,
});
const names = (entries: any[]) => entries.map(({ titleId }) => titleId);

const list = [
  entry('Pokémon', { rating: 6, updatedAt: '2026-03-01T00:00:00Z' }),
  entry('bleach', { progress: 0, onHold: true, tags: ['with Mum'] }),
  entry('Attack on Titan', {
    rating: 9,
    originalName: 'Shingeki no Kyojin',
    altNames: ['SnK', '進撃の巨人'],
  }),
  entry('Mob Psycho', {
    status: 'completed',
    source: 'import',
    updatedAt: '1970-01-01T00:00:00Z',
    finishedOn: '2026-02',
  }),
];
const found = (search: string, onlyInProgress = false) =>
  names(Object.values(shelve(list, { search, onlyInProgress })).flat());

test('the search finds any name or tag, whatever its case, accents and word order', () => {
  for (const search of ['Shingeki', 'snk', '進撃の巨人', 'titan attack'])
    assert.deepEqual(found(search), ['Attack on Titan']);
  assert.deepEqual([found('POKEM'), found('mum')], [['Pokémon'], ['bleach']]);
});

test('On hold has its own shelf, and "only in progress" keeps what is started and not finished', () => {
  assert.deepEqual(names(shelve(list, { search: '', onlyInProgress: false }).onHold), ['bleach']);
  assert.deepEqual(found('', true), ['Pokémon', 'Attack on Titan']);
});

test('each sort has its order, with equals by name', () => {
  const sorted = (order: Partial<Order>) =>
    names(sortEntries(list, { sort: 'recent', inRomaji: false, ...order })).join();
  assert.equal(sorted({}), 'Pokémon,Mob Psycho,Attack on Titan,bleach');
  assert.equal(sorted({ sort: 'rating' }), 'Attack on Titan,Pokémon,bleach,Mob Psycho');
  assert.equal(sorted({ sort: 'name' }), 'Attack on Titan,bleach,Mob Psycho,Pokémon');
  assert.equal(sorted({ sort: 'name', inRomaji: true }), 'bleach,Mob Psycho,Pokémon,Attack on Titan');
  const times: Record<string, number> = { bleach: 1.8e12, 'Attack on Titan': 1.9e12 };
  assert.equal(
    sorted({ sort: 'airing', airsAt: ({ titleId }) => times[titleId] }),
    'bleach,Attack on Titan,Pokémon,Mob Psycho',
  );
});

test('titles of one name are told apart by their facts, or else by their other name', () => {
  const twins = [
    ...['1999', '2011'].map((startDate) =>
      entry('Hunter x Hunter', { titleId: startDate }, { format: 'tv', startDate }),
    ),
    ...['Ue', 'Shita'].map((part) => entry('Special', { titleId: part, originalName: `Tokubetsu ${part}` })),
  ];
  assert.deepEqual(Object.fromEntries(tellApart([...list, ...twins], false)), {
    1999: 'TV · 1999 · 12 episodes',
    2011: 'TV · 2011 · 12 episodes',
    Ue: 'Tokubetsu Ue',
    Shita: 'Tokubetsu Shita',
  });
});

test('typed details give what has changed, and say what is wrong with the rest', () => {
  const held = { startedOn: '0000-10-05', notes: 'Old', tags: ['dub'], rewatches: 1 };
  assert.deepEqual(readDetails(draftOf(held), held), { changes: {}, errors: {} });
  assert.deepEqual(
    readDetails({ startedOn: '', finishedOn: ' 2024/6/4', tags: 'a, b,, a', notes: '', rewatches: '' }, held),
    {
      changes: { startedOn: null, finishedOn: '2024-06-04', tags: ['a', 'b'], notes: '', rewatches: 0 },
      errors: {},
    },
  );
  const { changes, errors } = readDetails(
    { startedOn: '2023-02-30', finishedOn: '1/2/24', rewatches: '-1', notes: 'New' },
    held,
  );
  assert.deepEqual(
    [changes, Object.keys(errors)],
    [{ notes: 'New' }, ['startedOn', 'finishedOn', 'rewatches']],
  );
});
