import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { corners, ON_POSTER, palettes } from '@/constants/theme';
import { useCameraAccess } from '@/hooks/use-camera-access';

interface QrScannerProps {
  /** What is looked for, such as "taste card". */
  subject: string;
  /** The code in a QR code's text, if it is of the right kind. */
  parse: (text: string) => string | null | undefined;
  onCode: (code: string) => void;
}

export function QrScanner({ subject, parse, onCode }: QrScannerProps) {
  const allowed = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  // The camera reports a code for every frame that holds it.
  const isDone = useRef(false);

  function read({ data }: BarcodeScanningResult) {
    const code = parse(data);
    setSawOtherCode(!code);
    if (!code || isDone.current) return;
    isDone.current = true;
    onCode(code);
  }

  if (allowed === false || hasFailed) {
    return (
      <EmptyState
        icon="no-photography"
        title={hasFailed ? "The camera didn't start" : 'No camera access'}
        message={`Allow the camera in Settings, or paste the ${subject}'s code below.`}
      />
    );
  }
  return (
    <>
      <View accessible role="img" aria-label="Camera view" style={styles.finder}>
        {allowed && (
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={read}
            onMountError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.target} />
      </View>
      {sawOtherCode ? (
        <Notice tone="danger" message={`That QR code isn't a ${subject}.`} />
      ) : (
        <Notice tone="neutral" icon="qr-code" message={`Point the camera at the ${subject}'s QR code.`} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  finder: {
    ...corners.group,
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palettes.dark.backdrop,
  },
  target: { ...corners.panel, width: 208, height: 208, borderWidth: 3, borderColor: ON_POSTER },
});
