import { prepareZXingModule } from 'barcode-detector';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// By default expo-camera downloads its barcode reader from a CDN.
prepareZXingModule({ overrides: { locateFile: () => String(readerUrl) } });

export { Camera, CameraView } from 'expo-camera';
