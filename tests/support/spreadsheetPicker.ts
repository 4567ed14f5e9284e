import { getButton } from './browser';

/** Picks a CSV file made of `lines` on the first step of an import screen. */
export async function chooseCsvFile(page, lines) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Elegir archivo').click(),
  ]);
  await chooser.setFiles({
    name: 'lista.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
