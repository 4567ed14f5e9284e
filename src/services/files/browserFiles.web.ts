export function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

/** Many desktop browsers have no share sheet. */
export async function shareOrDownloadFile(file: File): Promise<void> {
  if (!navigator.canShare?.({ files: [file] })) return downloadFile(file);
  await navigator.share({ title: file.name, files: [file] }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}
