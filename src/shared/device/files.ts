import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

/** The bytes of a file imported from assets/. */
export async function readBundledFile(asset: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).bytes();
}

/** A place that the system may empty when storage runs low. */
export function cacheUri(path: string): string {
  return Paths.join(Paths.cache, path);
}

/** A place that stays until the app is removed. */
export function documentUri(path: string): string {
  return Paths.join(Paths.document, path);
}

export function fileExists(uri: string): boolean {
  return new File(uri).exists;
}

/** The file gets its name only once it is whole, so no reader meets half of it. Makes its folders. */
export function writeFile(uri: string, content: Uint8Array | string): void {
  const draft = new File(`${uri}.part`);
  draft.create({ intermediates: true, overwrite: true });
  draft.write(content);
  draft.moveSync(new File(uri), { overwrite: true });
}

/** Null where there is no such file. */
export function readText(uri: string): string | null {
  const file = new File(uri);
  return file.exists ? file.textSync() : null;
}

export function removeFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** With all that is in it. */
export function removeFolder(uri: string): void {
  const folder = new Directory(uri);
  if (folder.exists) folder.delete();
}
