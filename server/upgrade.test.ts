import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { released, startUpgradedServer } from './testing/released.ts';

const pick = (object, fields: string) => fields.split(' ').map((field) => object[field]);
const standings = ({ entries }) =>
  entries.map((entry) => pick(entry, 'titleId status progress furthest rating')).sort();

/** What each reply must still say. A later release may add to it. */
const KEPT = {
  '/profile': (profile) =>
    pick(profile, 'uid displayName region timeZone plan isCurator gemsBias ownedServices createdAt'),
  '/list': standings,
  '/assistant/messages': ({ messages }) =>
    messages
      .filter(({ kind }) => kind === 'chat')
      .map((message) => [...pick(message, 'id role text'), message.titles.map(({ id }) => id)]),
  '/reminders': ({ reminders }) => reminders.map(({ title, kind }) => [title.id, kind]),
  '/conventions': ({ conventions }) =>
    conventions.map((entry) => pick(entry, 'id name city country startDate endDate')),
  '/feed/dismissed': ({ items }) => items.map(({ id }) => id),
  '/import/skipped': ({ titles }) => titles.map(({ name }) => name),
  '/curator/links/mal-1': ({ links }) => links.map((link) => pick(link, 'service url regions')),
  '/curator/paths/mal-16498': ({ chapters }) =>
    chapters.map(({ name, steps }) => [name, steps.map((step) => pick(step, 'titleId kind'))]),
  '/episodes/mal-20:26': (episode) => pick(episode, 'tag votes myVote'),
  '/episodes/mal-20:2': (episode) => pick(episode, 'tag votes myVote'),
};

for (const from of ['database', 'dump'] as const) {
  test(`a ${from} of 1.0.0 opens whole, with its session, and takes its backup`, async (t) => {
    const { viewer, signIn, stop } = await startUpgradedServer(from);
    t.after(stop);
    for (const [path, keptOf] of Object.entries(KEPT))
      assert.deepEqual(keptOf(await viewer.get(path)), keptOf(released.replies[path]), path);
    // A write has the entry worked out anew from its history.
    const { entries } = released.replies['/list'];
    await viewer.sync(
      'list',
      entries.map(({ titleId }) => ({ titleId, tags: ['kept'] })),
    );
    assert.deepEqual(standings(await viewer.get('/list')), standings({ entries }));
    assert.equal((await viewer.get('/feed')).items.length, 20);
    assert.equal((await viewer.get('/seasons')).upcoming.find(({ hyped }) => hyped).hypeCount, 1);

    const friend = await signIn();
    const { code } = released.replies['POST /taste-card'].card;
    assert.match(JSON.stringify(await friend.get(`/compare?code=${code}`)), /"Viewer"/);

    const { id } = await friend.call('POST', '/backup/restore', released.backup);
    while (['queued', 'running'].includes((await friend.get(`/import/${id}`)).state)) await setTimeout(50);
    assert.deepEqual(standings(await friend.get('/list')), standings(released.replies['/list']));
  });
}
