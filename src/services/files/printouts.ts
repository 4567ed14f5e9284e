import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import type { Printout } from '@persiana/domain/printouts/printout';

const POINTS_PER_MILLIMETER = 72 / 25.4;
const A4_HEIGHT_MM = 297;

function toPrintOptions({ html, widthMm, heightMm = A4_HEIGHT_MM }: Printout) {
  const width = Math.round(widthMm * POINTS_PER_MILLIMETER);
  return { html, width, height: Math.round(heightMm * POINTS_PER_MILLIMETER) };
}

export function printPrintout(printout: Printout): Promise<void> {
  return Print.printAsync(toPrintOptions(printout));
}

export async function sharePrintout(printout: Printout): Promise<void> {
  const { uri } = await Print.printToFileAsync(toPrintOptions(printout));
  await Sharing.shareAsync(uri, {
    dialogTitle: printout.title,
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
