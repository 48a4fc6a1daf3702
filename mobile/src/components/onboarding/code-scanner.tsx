import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/controls/notice';
import { BLACK, radius } from '@/theme';
import { prepareScanner } from './prepare-scanner';
import { scannedCode } from './typed-code';

interface CodeScannerProps {
  onCode: (code: string) => void;
  onUnavailable: (reason: string) => void;
}

const REFUSED = 'The camera is not allowed or not available. Type the code instead.';
const BROKEN = 'The camera could not start. Type the code instead.';

prepareScanner();

export function CodeScanner({ onCode, onUnavailable }: CodeScannerProps): ReactNode {
  const [allowed, setAllowed] = useState(false);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  // The camera reports the same code many times a second.
  const found = useRef(false);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : onUnavailable(REFUSED)),
      () => onUnavailable(BROKEN),
    );
  }, [onUnavailable]);

  function read({ data }: { data: string }): void {
    if (found.current) return;
    const code = scannedCode(data);
    if (!code) return setSawOtherCode(true);
    found.current = true;
    onCode(code);
  }

  return (
    <>
      <View role="img" aria-label="Camera view" style={styles.frame}>
        {allowed && (
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={read}
            onMountError={() => onUnavailable(BROKEN)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {sawOtherCode && <Notice tone="attention">That QR code is not a family code.</Notice>}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radius.hero, overflow: 'hidden', backgroundColor: BLACK },
});
