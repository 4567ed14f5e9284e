import * as Sharing from 'expo-sharing';
import { createCacheFile } from './createCacheFile';

/** Hands a PDF to the system's share sheet, from which it can be saved or sent. */
export async function savePdfFile({
  name,
  base64,
}: {
  name: string;
  base64: string;
}): Promise<void> {
  const file = createCacheFile(name);
  await file.write(base64, { encoding: 'base64' });
  await Sharing.shareAsync(file.uri, {
    dialogTitle: name,
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
