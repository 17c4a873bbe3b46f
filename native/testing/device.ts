// Stand-ins for native modules that Expo's presets leave out or leave empty. The app and the server are real.
import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(740),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(120),
  };
});

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItem: (key) => secrets.get(key) ?? null,
    setItem: (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes } = jest.requireActual<any>('node:crypto');
  return {
    ...jest.requireActual<object>('expo-crypto'),
    getRandomBytes: randomBytes,
    digestStringAsync: async (_algorithm, text) => createHash('sha256').update(text).digest('hex'),
  };
});

jest.mock('expo-file-system/legacy', () => {
  const files = new Map<string, string>();
  return {
    files,
    documentDirectory: 'file:///documents/',
    getInfoAsync: async (uri) => ({ exists: files.has(uri) }),
    readAsStringAsync: async (uri) => files.get(uri),
    writeAsStringAsync: async (uri, text) => void files.set(uri, text),
    makeDirectoryAsync: async () => {},
    deleteAsync: async (uri) => files.forEach((_text, name) => name.startsWith(uri) && files.delete(name)),
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path) => `animewatch://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
