import { shareOrDownloadFile } from './browserFiles.web';

export function savePdfFile({ name, base64 }: { name: string; base64: string }): Promise<void> {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return shareOrDownloadFile(new File([bytes], name, { type: 'application/pdf' }));
}
