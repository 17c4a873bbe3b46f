import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
// The newer interface writes only on the JavaScript thread.
import {
  deleteAsync,
  documentDirectory,
  getInfoAsync,
  makeDirectoryAsync,
  readAsStringAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';

import type { CacheStorage } from './cache/offline-cache.util';

// Files, because Android's AsyncStorage cannot read a value over 2 MB and a long list is larger.
const folder = `${documentDirectory}offline/`;

const fileOf = async (key: string): Promise<string> =>
  folder + (await digestStringAsync(CryptoDigestAlgorithm.SHA256, key));

export const cacheStorage: CacheStorage = {
  async get(key) {
    const file = await fileOf(key);
    return (await getInfoAsync(file)).exists ? readAsStringAsync(file) : undefined;
  },
  async set(key, value) {
    await makeDirectoryAsync(folder, { intermediates: true });
    await writeAsStringAsync(await fileOf(key), value);
  },
  remove: async (key) => deleteAsync(await fileOf(key), { idempotent: true }),
  clear: () => deleteAsync(folder, { idempotent: true }),
};
