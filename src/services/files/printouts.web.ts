import type { Printout } from '@persiana/domain/printouts/printout';
import { saveTextFile } from './saveTextFile';

const FRAME_ID = 'print-frame';

/** The browser's print dialog also offers "Save as PDF". */
export async function printPrintout({ html, title }: Printout): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title,
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export async function sharePrintout({ html, title }: Printout): Promise<void> {
  const name = `${title}.html`;
  const files = [new File([html], name, { type: 'text/html' })];
  if (!navigator.canShare?.({ files })) {
    return saveTextFile({ name, content: html, mimeType: 'text/html' });
  }
  await navigator.share({ title, files }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
