import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

// Files, because Android's AsyncStorage cannot read a value over 2 MB and a long list is larger.
const folder = new Directory(Paths.document, 'offline');

async function fileOf(key: string): Promise<File> {
  return new File(folder, await digestStringAsync(CryptoDigestAlgorithm.SHA256, key));
}

export const cacheStorage = {
  async get(key: string): Promise<string | undefined> {
    const file = await fileOf(key);
    return file.exists ? file.text() : undefined;
  },
  async set(key: string, value: string): Promise<void> {
    const file = await fileOf(key);
    folder.create({ idempotent: true });
    file.write(value);
  },
  async remove(key: string): Promise<void> {
    const file = await fileOf(key);
    if (file.exists) file.delete();
  },
  async clear(): Promise<void> {
    if (folder.exists) folder.delete();
  },
};
