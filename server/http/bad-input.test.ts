import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import * as fc from 'fast-check';

import { fieldsFor, RECIPES } from '../testing/api-samples.ts';
import { buildCall, operationsOf } from '../testing/api-walker.ts';
import { startTestServer } from '../testing/test-server.ts';
import { everythingCatalog } from '../testing/viewer-data.ts';

const server = await startTestServer(everythingCatalog);
after(() => server.stop());

const AWKWARD = [
  ...[null, true, [], {}, [null], { length: 9 }],
  ...[-1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    "'; --",
    '%',
    '(?<',
    '__proto__',
    'constructor',
    'mal-0',
    'mal-1:99999',
    'x'.repeat(9000),
  ],
  ...['0000-01-01', '0000-01-01T00:00:00Z', '2027-02-30', '9999-12-31', 'javascript:alert(1)', 'https://'],
];
const values = [
  ...AWKWARD,
  ...(await fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), { seed: 8, numRuns: 6 })),
];

/** The path to every field of a value, nested ones too. */
const fieldPaths = (value, path = []) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[...path, key], ...fieldPaths(value[key], [...path, key])])
    : [];

const replaced = (value, [key, ...rest], by) =>
  key === undefined ? by : Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, by) });

/** A 4xx with a cause; or success, where the value happens to be a good one. */
function assertAnswered({ status, body }, what) {
  assert.ok(status < 500, `${what} answered ${status}`);
  if (status >= 400) assert.ok(body.code && body.message, `${what} gave no cause: ${JSON.stringify(body)}`);
}

const propertiesOf = (schema) =>
  (schema?.anyOf ?? schema?.oneOf ?? [schema]).flatMap((one) => Object.keys(one?.properties ?? {}));

for (const operation of await operationsOf(server.stranger)) {
  const { name, method, parameters, bodySchema } = operation;
  if (method === 'DELETE' && !parameters.length) continue;

  test(`${name} answers bad input with its cause`, async () => {
    const caller = await server.signIn({ isCurator: true, isOwner: true, plan: 'pro' });
    await caller.sync('list', [{ titleId: 'mal-2', status: 'completed', rating: 8 }]);
    const fields = { ...fieldsFor('mal-1'), ...(await RECIPES[name]?.(caller, fieldsFor('mal-1'))) };
    const good = buildCall(operation, fields);

    for (const parameter of parameters) {
      const key =
        Object.keys(fields).find(
          (field) => field.endsWith(`.${parameter.name}`) && name.includes(field.split('.')[0]),
        ) ?? parameter.name;
      for (const value of values) {
        const { path, body } = buildCall(operation, {
          ...fields,
          [key]: (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
        });
        assertAnswered(
          await caller.request(method, path, body),
          `${parameter.name}=${JSON.stringify(value).slice(0, 40)}`,
        );
      }
    }
    if (method === 'GET') return assert.ok((await caller.request(method, good.path)).status < 500);

    const optional = propertiesOf(bodySchema)
      .filter((key) => !(key in good.body))
      .map((key) => [key]);
    for (const path of bodySchema ? [[], ...fieldPaths(good.body), ...optional] : []) {
      for (const value of values) {
        const reply = await caller.request(method, good.path, replaced(good.body, path, value));
        assertAnswered(reply, `${path.join('.')}=${JSON.stringify(value).slice(0, 40)}`);
      }
    }
    for (const key of bodySchema?.required ?? []) {
      if (bodySchema.properties[key].default !== undefined) continue;
      const { status, body } = await caller.request(method, good.path, { ...good.body, [key]: undefined });
      assert.deepEqual([status, body.message.includes(key)], [400, true], `without ${key}: ${body.message}`);
    }
    for (const type of ['application/json', 'application/octet-stream', 'text/plain', 'image/png']) {
      for (const bytes of ['{"cut', '\0\x1f\x8b', '['.repeat(20_000)]) {
        const reply = await caller.request(method, good.path, Buffer.from(bytes), { 'content-type': type });
        assertAnswered(reply, `${type} ${bytes.slice(0, 5)}`);
        if (bodySchema) assert.ok(reply.status >= 400, `${type} ${bytes.slice(0, 5)} was accepted`);
      }
    }
  });
}
