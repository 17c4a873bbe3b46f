import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LATER } from './testing/sample-story.ts';
import { ask } from '../assistant/testing/ask.ts';
import { startMockModel } from '../assistant/testing/mock-model.ts';
import { sendProactiveMessages } from '../proactive/proactive.service.ts';
import { sendDueReminders } from '../reminders/due-reminders.ts';
import { fieldsFor, RECIPES, REFUSED_WITHOUT_SERVICES } from '../testing/api-samples.ts';
import { assertReached, buildCall, operationsOf, type Operation } from '../testing/api-walker.ts';
import { startTestServer } from '../testing/test-server.ts';
import {
  AIRING,
  RECAP_FILM,
  sampleCatalog,
  SEQUEL,
  SERIES,
  UPCOMING_SEQUEL,
  viewerAt,
} from './testing/sample-catalog.ts';

const model = await startMockModel();
const server = await startTestServer({ ...sampleCatalog, env: model.env });
after(() => server.stop().finally(model.stop));

/** The viewer asks for Reveal, and a curator edits the chapters' names. Nothing else may show later text. */
const SHOWS_LATER_TEXT = [
  'POST /reveal',
  'GET /curator/paths/{franchiseId}',
  'PUT /curator/paths/{franchiseId}',
];

const SUBJECTS = [
  { ...fieldsFor(SERIES), episodeId: `${SERIES}:5`, 'episodes.id': `${SERIES}:5` },
  fieldsFor(SEQUEL, SERIES),
  fieldsFor(RECAP_FILM, SERIES),
  fieldsFor(AIRING),
  fieldsFor(UPCOMING_SEQUEL, SERIES),
].map((fields) => ({ ...fields, q: 'drowned atlas', mood: 'funny' }));

const curator = await server.signIn({ isCurator: true });

async function nameChapters() {
  const { revision } = await curator.get(`/curator/paths/${SERIES}`);
  const chapters = [
    { name: 'Setting out', steps: [{ titleId: SERIES, kind: 'required' }] },
    { name: 'The hunt for the traitor', steps: [{ titleId: SEQUEL, kind: 'required' }] },
  ];
  await curator.call('PUT', `/curator/paths/${SERIES}`, { revision, chapters });
}

/** At episode 3, with every title on their list and an answer in their thread from further on. */
async function callerOf({ access }: Operation) {
  const viewer = await viewerAt(server, 6, { isCurator: access === 'curator', isOwner: access === 'owner' });
  await ask(viewer, 'Where was I?', SERIES);
  await viewer.sync('correct', [{ titleId: SERIES, progress: 3 }]);
  await viewer.sync('list', [
    { titleId: SERIES, rating: 9 },
    ...[SEQUEL, AIRING].map((titleId) => ({ titleId, status: 'planned' })),
  ]);
  return viewer;
}

for (const operation of await operationsOf(server.stranger)) {
  const { name } = operation;
  const mayShow = SHOWS_LATER_TEXT.includes(name);
  test(`${name} ${mayShow ? 'shows later text to those who ask for it' : 'shows no later text'}`, async () => {
    if (name.includes('/paths/')) await nameChapters();
    const caller = await callerOf(operation);
    const replies = [];
    const tried = new Set<string>();
    for (const subject of SUBJECTS) {
      const shape = JSON.stringify(buildCall(operation, subject));
      if (tried.has(shape) && name !== 'POST /reveal') continue;
      tried.add(shape);
      const { method, path, body } = buildCall(operation, {
        ...subject,
        ...(await RECIPES[name]?.(caller, subject)),
      });
      replies.push(await caller.request(method, path, body));
    }
    assertReached(
      operation,
      replies.find(({ status }) => status < 300) ?? replies[0],
      REFUSED_WITHOUT_SERVICES[name],
    );
    const seen = JSON.stringify([replies.map(({ headers, body }) => [[...headers], body]), model.requests]);
    (mayShow ? assert.match : assert.doesNotMatch)(seen, LATER);
  });
}

test('later text cannot be searched for', async () => {
  const viewer = await viewerAt(server, 3);
  const search = (q: string) => viewer.get(`/search?q=${q}`);
  assert.deepEqual(await search('Veskari'), await search('Qwxzzy'));
});

test('a reminder names an episode by its number', async () => {
  const viewer = await server.signIn();
  await viewer.sync('list', [{ titleId: AIRING, progress: 3 }]);
  await viewer.call('PUT', '/reminders', { titleId: AIRING, enabled: true });
  server.setTime(new Date(Date.now() + 25 * 3_600_000));
  await sendDueReminders(server.ctx);
  await sendProactiveMessages(server.ctx);
  const thread = JSON.stringify(await viewer.get('/assistant/messages'));
  assert.match(thread, /Episode 5 of Paper Comets/);
  assert.doesNotMatch(thread, LATER);
});
