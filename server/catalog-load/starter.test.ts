import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { placementsOf } from '../catalog/testing/placed.ts';
import { needsRealData, readJsonLines, REAL_CATALOG } from '../testing/shared-data.ts';
import { titleRowSchema } from './catalog-rows.ts';
import { factsOf } from './catalog-writer.ts';
import { STARTER } from './starter.ts';

const titles = readJsonLines(join(STARTER, 'titles.jsonl'));
const episodes = readJsonLines(join(STARTER, 'episodes.jsonl'));

const showsWith = (isWanted: (episode: any) => unknown) =>
  Map.groupBy(episodes.filter(isWanted), ({ malId }) => malId);

const shareOf = (checks: boolean[]) => checks.filter(Boolean).length / checks.length;
const relatedIds = (title: any): number[] => (title.relations ?? []).map(({ malId }: any) => malId);

test('the starter catalogue has enough for every feature', () => {
  const facts = titles.map((row) => ({
    ...factsOf(titleRowSchema.parse(row)),
    lastListedEpisode: 0,
    scheduledEpisodes: [],
  }));
  const franchises = Map.groupBy(placementsOf(facts).values(), ({ franchiseId }) => franchiseId);
  assert.ok(titles.length >= 1000);
  assert.ok([...franchises.values()].filter((members) => members.length > 1).length >= 150);
  assert.ok(titles.every(({ synopsis, genres, studios }) => synopsis && genres.length && studios.length));
  assert.ok(titles.filter(({ streamingLinks }) => streamingLinks).length >= 800);
  assert.ok(titles.filter(({ popularity, relations }) => popularity < 500_000 && !relations).length >= 200);
  assert.ok(showsWith(({ seedTag }) => seedTag === 'filler').size >= 30);
  assert.deepEqual(
    [...showsWith(({ summary }) => summary).values()].map(({ length }) => length),
    [12, 12, 12],
  );
});

const byId = new Map(titles.map((title) => [title.malId, title]));

test('each title stands once, and each relation is told from both ends', () => {
  assert.equal(byId.size, titles.length);
  for (const { malId, name, relations = [] } of titles) {
    for (const related of relations) assert.ok(relatedIds(byId.get(related.malId)).includes(malId), name);
  }
});

test('no two titles are shown under one name, and no name has lost its start', () => {
  const shown: string[] = titles.map(({ name, englishName }) => englishName ?? name);
  assert.equal(new Set(shown).size, titles.length);
  assert.deepEqual(
    shown.filter((name) => /^[\s:]/.test(name)),
    [],
  );
});

test('each first entry has its own script among its names, and similar titles that are here', () => {
  const LATER = ['prequel', 'parent_story', 'full_story'];
  const firsts = titles.filter(
    ({ relations = [], similar }) => similar || !relations.some(({ type }: any) => LATER.includes(type)),
  );
  const withSimilar = firsts.filter(({ similar }) => similar);
  // The rest are prequels made later and other cuts, which only their relations set apart.
  assert.ok(firsts.every(({ similar, relations }) => similar || relations));
  assert.ok(withSimilar.length >= 600);
  for (const { malId, name, similar } of withSimilar) {
    assert.ok(similar.length >= 6 && new Set(similar).size === similar.length, name);
    assert.ok(
      similar.every((id: number) => id !== malId && byId.has(id)),
      name,
    );
  }
  const inOwnScript = withSimilar.map(({ altNames = [] }) =>
    /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}]/u.test(altNames),
  );
  assert.ok(shareOf(inOwnScript) >= 0.95);
});

describe('beside the real data', needsRealData, () => {
  const real = new Map(readJsonLines(join(REAL_CATALOG, 'titles.jsonl')).map((row) => [row.malId, row]));
  const realEpisodes = new Map(
    readJsonLines(join(REAL_CATALOG, 'episodes.jsonl')).map((row) => [`${row.malId}:${row.number}`, row]),
  );

  test('ids, formats, dates, counts and studios agree', () => {
    const facts = ({ malId, format, status, episodeCount }: any) => ({ malId, format, status, episodeCount });
    for (const title of titles) {
      const other = real.get(title.malId);
      assert.deepEqual(facts(title), facts(other));
      assert.ok(other.startDate.startsWith(title.startDate), title.name);
      assert.ok(
        title.studios.every((studio: string) => other.studios.includes(studio)),
        title.name,
      );
      if (other.popularity)
        assert.ok(Math.abs(Math.log2(title.popularity / other.popularity)) < 1, title.name);
    }
  });

  // The real casts stop at ten actors and often lack a lead, the real genres mix two vocabularies,
  // and the real links often lead from one season to the next through an extra that the starter lacks.
  test('most credits, genres and relations are found there', () => {
    const fields = {
      voiceActors: (title: any) => title.voiceActors ?? [],
      genres: (title: any) => title.genres ?? [],
      relations: relatedIds,
    };
    for (const [field, valuesOf] of Object.entries(fields)) {
      const found = titles.flatMap((title) =>
        valuesOf(title).map((value: unknown) => valuesOf(real.get(title.malId)).includes(value)),
      );
      assert.ok(shareOf(found) >= 0.85, `${field}: ${shareOf(found)}`);
    }
  });

  test('seed tags agree, and no premise or summary is a copy', () => {
    for (const { malId, number, seedTag, summary } of episodes) {
      const other = realEpisodes.get(`${malId}:${number}`);
      if (seedTag && other?.seedTag) assert.equal(seedTag, other.seedTag, `${malId}:${number}`);
      if (summary) assert.ok(!other?.summary?.includes(summary));
    }
    for (const { malId, synopsis } of titles) assert.ok(!real.get(malId).synopsis?.includes(synopsis));
  });
});
