// The phone's code paths, under Expo's presets. Every other test runs on Node's own runner.
const UNTRANSPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@shopify/flash-list|nanoid|standard-navigation';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/native'],
  testMatch: ['<rootDir>/native/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/native/testing/device.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED}))`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
  // Jest has no XMLHttpRequest that reaches a server, so axios takes Node's sockets.
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 180_000 };
