import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { placementsOf } from '../catalog/testing/placed.ts';
import { needsRealData, readJsonLines, REAL_CATALOG } from '../testing/shared-data.ts';
import { titleRowSchema } from './catalog-rows.ts';
import { factsOf } from './catalog-writer.ts';

const STARTER = join(import.meta.dirname, '../../starter');
const titles = readJsonLines(join(STARTER, 'titles.jsonl'));
const episodes = readJsonLines(join(STARTER, 'episodes.jsonl'));

const showsWith = (isWanted: (episode: any) => unknown) =>
  Map.groupBy(episodes.filter(isWanted), ({ malId }) => malId);

test('the starter catalogue has enough for every feature', () => {
  const facts = titles.map((row) => ({
    ...factsOf(titleRowSchema.parse(row)),
    lastListedEpisode: 0,
    scheduledEpisodes: [],
  }));
  const franchises = Map.groupBy(placementsOf(facts).values(), ({ franchiseId }) => franchiseId);
  assert.ok(titles.length >= 150);
  assert.ok([...franchises.values()].filter((members) => members.length > 1).length >= 10);
  assert.ok(titles.every(({ synopsis, genres, studios }) => synopsis && genres.length && studios.length));
  assert.ok(titles.filter(({ streamingLinks }) => streamingLinks).length >= 150);
  assert.ok(titles.filter(({ popularity, relations }) => popularity < 500_000 && !relations).length >= 30);
  assert.ok(showsWith(({ seedTag }) => seedTag === 'filler').size >= 5);
  assert.deepEqual(
    [...showsWith(({ summary }) => summary).values()].map(({ length }) => length),
    [12, 12, 12],
  );
});

describe('beside the real data', needsRealData, () => {
  const real = new Map(readJsonLines(join(REAL_CATALOG, 'titles.jsonl')).map((row) => [row.malId, row]));
  const realEpisodes = new Map(
    readJsonLines(join(REAL_CATALOG, 'episodes.jsonl')).map((row) => [`${row.malId}:${row.number}`, row]),
  );
  const shareOf = (checks: boolean[]) => checks.filter(Boolean).length / checks.length;

  test('ids, formats, dates, counts, studios and related titles agree', () => {
    const facts = ({ malId, format, status, startDate, episodeCount }: any) => ({
      malId,
      format,
      status,
      startDate,
      episodeCount,
    });
    for (const title of titles) {
      const other = real.get(title.malId);
      assert.deepEqual(facts(title), facts(other));
      assert.ok(
        title.studios.every((studio: string) => other.studios.includes(studio)),
        title.name,
      );
      assert.ok(Math.abs(Math.log2(title.popularity / other.popularity)) < 1, title.name);
      for (const { malId } of title.relations ?? []) {
        assert.ok(
          other.relations.some((relation: any) => relation.malId === malId),
          title.name,
        );
      }
    }
  });

  // The real casts stop at ten actors and often lack a lead, so full agreement is not to be had.
  test('nine in ten credits and genres are found there', () => {
    for (const field of ['voiceActors', 'genres']) {
      const found = titles.flatMap((title) =>
        (title[field] ?? []).map((name: string) => real.get(title.malId)[field]?.includes(name)),
      );
      assert.ok(shareOf(found) >= 0.9, `${field}: ${shareOf(found)}`);
    }
  });

  test('seed tags agree, and no premise or summary is a copy', () => {
    for (const { malId, number, seedTag, summary } of episodes) {
      const other = realEpisodes.get(`${malId}:${number}`);
      if (other?.seedTag) assert.equal(seedTag, other.seedTag, `${malId}:${number}`);
      if (summary) assert.ok(!other?.summary?.includes(summary));
    }
    for (const { malId, synopsis } of titles) assert.ok(!real.get(malId).synopsis?.includes(synopsis));
  });
});
