// The camera in a browser.
import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

export { CameraView, useCameraPermissions } from 'expo-camera';

// expo-camera would otherwise download its QR decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });

/** A page cannot open the browser's settings, so the caller describes the steps instead. */
export async function openCameraSettings() {
  return false;
}
