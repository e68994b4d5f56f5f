import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

// The barcode reader would otherwise fetch its WebAssembly from a CDN.
const overrides = { locateFile: (): string => Asset.fromModule(reader).uri };

/** Both libraries load when a scanner first opens. */
export async function loadCamera(): Promise<typeof import('expo-camera')> {
  const [camera, detector] = await Promise.all([import('expo-camera'), import('barcode-detector')]);
  detector.prepareZXingModule({ overrides });
  return camera;
}
