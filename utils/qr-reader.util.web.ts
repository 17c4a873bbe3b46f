import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's reader at our own copy of its WebAssembly, in place of a CDN's. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => readerUrl } });
}
