import { documentUri, readText, writeFile } from '@/shared/device/files';

// A file can be read at once, so the call button never shows one number and then another.
const NAME = 'rescue-centres.json';

export function readKeptCopy(): string | null {
  return readText(documentUri(NAME));
}

export function keepCopy(json: string): void {
  writeFile(documentUri(NAME), json);
}
