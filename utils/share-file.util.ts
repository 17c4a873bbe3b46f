import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A file's content is its `text`, or what stands at `uri`. */
export type SharedFile = { name: string; mimeType: string } & ({ text: string } | { uri: string });

/** Opens the share sheet with a file. Resolves when it closes, shared or not. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const file = new File(Paths.cache, shared.name);
  if (file.exists) file.delete();
  if ('text' in shared) file.write(shared.text);
  // On iOS a captured view's address is a bare path.
  else await new File(shared.uri.replace(/^\//, 'file:///')).copy(file);
  await shareAsync(file.uri, { mimeType: shared.mimeType, dialogTitle: shared.name });
}
