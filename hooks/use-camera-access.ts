import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';

import { prepareQrReader } from '@/utils/qr-reader.util';

async function askForCamera(): Promise<boolean> {
  const [{ granted }] = await Promise.all([Camera.requestCameraPermissionsAsync(), prepareQrReader()]);
  return granted;
}

/** Asks once for each visit to the screen. Undefined until the viewer has answered. */
export function useCameraAccess(): boolean | undefined {
  const { data, isError } = useQuery({
    queryKey: ['camera'],
    queryFn: askForCamera,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });
  return isError ? false : data;
}
