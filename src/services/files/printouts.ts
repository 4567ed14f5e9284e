import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import type { Printout } from '@persiana/domain/printouts/printout';
import { savePdfFile } from './savePdfFile';

const POINTS_PER_MILLIMETER = 72 / 25.4;
const A4_HEIGHT_MM = 297;

function toPrintOptions({ html, widthMm, heightMm = A4_HEIGHT_MM }: Printout) {
  const width = Math.round(widthMm * POINTS_PER_MILLIMETER);
  return { html, width, height: Math.round(heightMm * POINTS_PER_MILLIMETER) };
}

/** iOS rejects when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export async function printPrintout(printout: Printout): Promise<void> {
  try {
    await Print.printAsync(toPrintOptions(printout));
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}

/** Shares a copy named after the printout, because expo-print names its file with a UUID. */
export async function sharePrintout(printout: Printout): Promise<void> {
  const { uri } = await Print.printToFileAsync(toPrintOptions(printout));
  await savePdfFile({ name: `${printout.title}.pdf`, base64: await new File(uri).base64() });
}
