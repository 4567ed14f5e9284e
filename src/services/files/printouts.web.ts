import type { Printout } from '@persiana/domain/printouts/printout';
import { shareOrDownloadFile } from './browserFiles.web';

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

export function sharePrintout({ html, title }: Printout): Promise<void> {
  return shareOrDownloadFile(new File([html], `${title}.html`, { type: 'text/html' }));
}
