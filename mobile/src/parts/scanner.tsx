import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type CameraLibrary, loadCamera } from '@/platform/load-camera';
import { PICK_REFUSALS, pickPhotos } from '@/platform/pick-photos';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { OpenSettingsButton } from '@/ui/open-settings-button';
import { Text } from '@/ui/text';
import { radius, space, themedStyles, useColors } from '@/ui/theme';

const NO_CODE = 'No code could be read in that photo. Try again, closer and in good light.';

interface ScannerProps {
  type: 'qr' | 'ean13';
  /** Says what to point the camera at. */
  hint: string;
  /** Called once for a code, however long it stays in view. A new `key` makes the scanner forget it. */
  onScan: (text: string) => void;
  /** Replaces reading the code from a photo on this device, which iOS does for QR codes only. */
  onUsePhoto?: () => void;
}

/** Undefined while asking; null if there is no camera that we may use, as on a page served over plain HTTP. */
function useCamera(): [CameraLibrary | null | undefined, () => void] {
  const [camera, setCamera] = useState<CameraLibrary | null>();
  useEffect(() => {
    loadCamera()
      .then(async (library) =>
        (await library.Camera.requestCameraPermissionsAsync()).granted ? library : null,
      )
      .then(setCamera, () => setCamera(null));
  }, []);
  return [camera, () => setCamera(null)];
}

async function codeIn(uri: string, type: ScannerProps['type']): Promise<string | undefined> {
  const { Camera } = await loadCamera();
  return (await Camera.scanFromURLAsync(uri, [type]))[0]?.data;
}

/** A viewfinder, with a photo as the other way in. The camera runs for as long as this is mounted. */
export function Scanner({ type, hint, onScan, onUsePhoto }: ScannerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [camera, giveUpCamera] = useCamera();
  const [problem, setProblem] = useState<string>();
  const lastSeen = useRef<string>(undefined);
  // A browser's camera keeps the first callback that it is given.
  const latestOnScan = useRef(onScan);
  useEffect(() => {
    latestOnScan.current = onScan;
  });

  function handleSeen({ data }: { data: string }): void {
    if (data === lastSeen.current) return;
    lastSeen.current = data;
    latestOnScan.current(data);
  }

  async function readPhoto(): Promise<void> {
    const picked = await pickPhotos('library', 1);
    if (typeof picked === 'string') return setProblem(PICK_REFUSALS[picked]);
    if (!picked[0]) return;
    const code = await codeIn(picked[0].uri, type).catch(() => undefined);
    setProblem(code ? undefined : NO_CODE);
    if (code) onScan(code);
  }

  return (
    <View style={styles.scanner}>
      {camera === null ? (
        <Banner
          tone="neutral"
          icon="videocam-off-outline"
          message="The camera is off or can't be used here. A photo of the code works too."
        >
          <OpenSettingsButton />
        </Banner>
      ) : (
        <>
          <View style={styles.finder}>
            {camera ? (
              <camera.CameraView
                facing="back"
                barcodeScannerSettings={{ barcodeTypes: [type] }}
                onBarcodeScanned={handleSeen}
                onMountError={giveUpCamera}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <ActivityIndicator
                aria-label="Starting the camera"
                color={colors.onHero}
                style={StyleSheet.absoluteFill}
              />
            )}
            <View style={[styles.target, styles[type]]} />
          </View>
          <Text variant="subtitle" center>
            {hint}
          </Text>
        </>
      )}
      {problem && <Banner tone="warning" message={problem} />}
      <Button
        label="Use a photo"
        icon="images-outline"
        variant="secondary"
        small
        onPress={onUsePhoto ?? (() => void readPhoto())}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  scanner: { gap: space.md },
  finder: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.photoGround,
  },
  target: { borderWidth: 3, borderColor: colors.accentOnHero, borderRadius: radius.card },
  qr: { height: '72%', aspectRatio: 1 },
  ean13: { width: '72%', aspectRatio: 2 },
}));
