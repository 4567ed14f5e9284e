import type { TextFile } from '@persiana/contracts/core/files';
import { downloadFile } from './browserFiles.web';

export async function saveTextFile({ name, content, mimeType }: TextFile): Promise<void> {
  downloadFile(new File([content], name, { type: mimeType }));
}
