import { lasting } from './lasting';

/** Contents by address. A `full` disk refuses every write. */
export const fakeDisk = lasting('disk', { files: new Map<string, Uint8Array>(), full: false });

type Place = string | { uri: string };

export const Paths = {
  cache: { uri: 'file:///cache/' },
  document: { uri: 'file:///documents/' },
  join: (...places: Place[]): string =>
    places.map((place) => (typeof place === 'string' ? place : place.uri).replace(/\/$/, '')).join('/'),
};

export class File {
  uri: string;

  constructor(...places: Place[]) {
    this.uri = Paths.join(...places);
  }

  get exists(): boolean {
    return fakeDisk.files.has(this.uri);
  }

  create({ overwrite = false } = {}): void {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    fakeDisk.files.set(this.uri, new Uint8Array());
  }

  write(content: string | Uint8Array): void {
    if (fakeDisk.full) throw new Error('No space left on device');
    fakeDisk.files.set(this.uri, new Uint8Array(Buffer.from(content)));
  }

  bytesSync(): Uint8Array {
    const content = fakeDisk.files.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist`);
    return content;
  }

  textSync(): string {
    return Buffer.from(this.bytesSync()).toString();
  }

  async bytes(): Promise<Uint8Array> {
    return this.bytesSync();
  }

  delete(): void {
    if (!fakeDisk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  moveSync(destination: File, options?: { overwrite?: boolean }): void {
    destination.create(options);
    fakeDisk.files.set(destination.uri, this.bytesSync());
    this.delete();
    this.uri = destination.uri;
  }
}

export class Directory {
  constructor(readonly uri: string) {}

  private get contents(): string[] {
    return [...fakeDisk.files.keys()].filter((file) => file.startsWith(`${this.uri}/`));
  }

  get exists(): boolean {
    return this.contents.length > 0;
  }

  delete(): void {
    for (const file of this.contents) fakeDisk.files.delete(file);
  }
}
