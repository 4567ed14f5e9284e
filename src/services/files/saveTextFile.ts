import * as Sharing from 'expo-sharing';
import { createCacheFile } from './createCacheFile';
import type { TextFile } from '@persiana/contracts/core/files';

/** Hands a file to the system's share sheet, from which it can be saved or sent. */
export async function saveTextFile({ name, content, mimeType }: TextFile): Promise<void> {
  const file = createCacheFile(name);
  await file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}
