import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

const OVERRIDES = { locateFile: () => Asset.fromModule(decoderAsset).uri };

/** Points expo-camera's decoder at the bundled WebAssembly file. By default it would load one from a CDN. */
export async function prepareQrDecoder() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OVERRIDES });
}
