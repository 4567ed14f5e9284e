import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { assertFileSize, type Worksheet } from '@persiana/domain/spreadsheets/worksheet';
import { readPickedFile } from './readPickedFile';

export interface SpreadsheetFile {
  name: string;
  sheets: Worksheet[];
}

/** Resolves with undefined if the user cancels. Phones label CSV inconsistently, so no type is set. */
export async function pickFile(): Promise<DocumentPickerAsset | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0];
}

export async function loadSpreadsheet(asset: DocumentPickerAsset): Promise<SpreadsheetFile> {
  assertFileSize(asset.size ?? 0);
  // The parsers and their encoding tables are large, so they stay out of the app's start-up.
  const { readWorkbook } = await import('@persiana/domain/spreadsheets/readWorkbook');
  return { name: asset.name, sheets: readWorkbook(await readPickedFile(asset)) };
}
