import { prepareZXingModule } from 'barcode-detector';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left alone, the decoder that expo-camera uses in a browser is fetched from a CDN. */
export function prepareScanner(): void {
  prepareZXingModule({ overrides: { locateFile: () => String(decoder) } });
}
