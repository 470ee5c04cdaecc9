import { File } from './expo-file-system';

/** What was handed to the share sheet, with the file as it was at that moment. */
export const fakeShareSheet: { uri: string; options: object; bytes: Uint8Array }[] = [];

export async function shareAsync(uri: string, options: object): Promise<void> {
  fakeShareSheet.push({ uri, options, bytes: new File(uri).bytesSync() });
}
