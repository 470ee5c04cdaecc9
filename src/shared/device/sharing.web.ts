import type { SharedFile } from './shared-file';

const DOWNLOAD_START_MS = 60_000;

/** Downloads the file: a browser's share sheet takes no KMZ, and will not open seconds after the tap. */
export async function shareFile({ name, bytes, mimeType }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** A download is the user's own file, and the page keeps no copy. */
export function removeSharedFiles(): void {}
