import type { DocumentPickerAsset } from 'expo-document-picker';

export const pickedBytes = ({ file }: DocumentPickerAsset): Promise<ArrayBuffer> =>
  (file as File).arrayBuffer();
