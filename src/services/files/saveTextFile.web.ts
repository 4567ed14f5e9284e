import type { TextFile } from '@persiana/contracts/core/files';

export async function saveTextFile({ name, content, mimeType }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
