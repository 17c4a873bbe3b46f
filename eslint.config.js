const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const order = require('./server/folder-order.json');

const paths = [
  { name: 'date-fns', message: 'Import each function by its own path: the index loads them all.' },
];
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { paths, patterns }] });
const tests = ['**/*.test.{ts,tsx}', '**/testing/**'];
const deviceCode = {
  regex: '^(@/|(\\.\\./)+(app|components|constants|hooks|utils)/)',
  message: 'The app and the server share model/ and nothing else.',
};
const serverCode = { regex: '^(@/|(\\.\\./)+)server/', message: deviceCode.message };
const storyText = {
  regex: 'story(\\.tables|-store)',
  message: 'Story text leaves the database only through server/shield/.',
};

const unordered = readdirSync('server', { withFileTypes: true }).filter(
  (entry) => entry.isDirectory() && ![...order, 'testing'].includes(entry.name),
);
if (unordered.length)
  throw new Error(`Give server/${unordered[0].name} a place in server/folder-order.json.`);

const folderOrder = order.slice(0, -1).map((folder, place) => ({
  target: `./server/${folder}`,
  from: order.slice(place + 1).map((later) => `./server/${later}`),
  message: 'A server folder imports only those before it in server/folder-order.json.',
}));

module.exports = defineConfig([
  expo,
  { ignores: ['dist/', 'lib/', '.expo/', '.data/', 'expo-env.d.ts'] },
  { files: ['{app,components,constants,hooks,utils}/**'], ignores: tests, rules: forbid(serverCode) },
  { files: ['model/**'], ignores: tests, rules: forbid(deviceCode, serverCode) },
  { files: ['server/**'], ignores: tests, rules: forbid(deviceCode, storyText) },
  {
    files: ['server/shield/**', 'server/catalog-load/catalog-writer.ts'],
    ignores: tests,
    rules: forbid(deviceCode),
  },
  {
    files: ['server/**'],
    ignores: tests,
    rules: { 'import/no-restricted-paths': ['error', { zones: folderOrder }] },
  },
  {
    files: ['**/*.ts'],
    ignores: [...tests, 'e2e/**', 'bench/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await fc.assert, or the test ends before the property is checked.',
        },
      ],
    },
  },
  // tsc checks named imports already; these rules would parse every dependency again.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
]);
