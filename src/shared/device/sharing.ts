import { shareAsync } from 'expo-sharing';

import { cacheUri, removeFolder, writeFile } from './files';
import type { SharedFile } from './shared-file';

/** Opens the phone's share sheet. The file stays in the cache, since the chosen app may read it later. */
export async function shareFile({ name, bytes, mimeType, uti, title }: SharedFile): Promise<void> {
  const uri = cacheUri(`shared/${name}`);
  writeFile(uri, bytes);
  await shareAsync(uri, { mimeType, UTI: uti, dialogTitle: title });
}

export function removeSharedFiles(): void {
  removeFolder(cacheUri('shared'));
}
