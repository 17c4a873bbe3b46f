import type { SharedFile } from './share-file.util';

const DOWNLOAD_START_MS = 60_000;

function contentOf(shared: SharedFile): BlobPart {
  if ('text' in shared) return shared.text;
  const base64 = shared.uri.slice(shared.uri.indexOf(',') + 1);
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
}

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** Shares where the browser can, and downloads otherwise. Here a `uri` is a base64 data address. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const file = new File([contentOf(shared)], shared.name, { type: shared.mimeType });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // Browsers refuse some types, and any share that comes too long after the tap.
    if ((error as Error).name !== 'AbortError') download(file);
  }
}
