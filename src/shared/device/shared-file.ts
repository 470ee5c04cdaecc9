export interface SharedFile {
  name: string;
  bytes: Uint8Array;
  mimeType: string;
  /** The same type as iOS names it. */
  uti: string;
  title: string;
}
