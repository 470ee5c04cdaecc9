import { readFileSync } from 'node:fs';

import { fakeDisk } from './expo-file-system';

export class Asset {
  readonly uri: string;
  localUri: string | null = null;
  downloaded = false;

  /** Jest imports a chart pack as its path, and any other asset as a number with no content. */
  constructor(private readonly source: string | number) {
    this.uri = `file:///bundle/${source}`;
  }

  static fromModule(source: string | number): Asset {
    return new Asset(source);
  }

  async downloadAsync(): Promise<Asset> {
    if (typeof this.source === 'string') fakeDisk.files.set(this.uri, readFileSync(this.source));
    return Object.assign(this, { localUri: this.uri, downloaded: true });
  }
}
