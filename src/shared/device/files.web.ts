import { Asset } from 'expo-asset';

export async function readBundledFile(asset: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(asset).uri);
  // A host that serves the app's page for every unknown address answers a missing file with 200.
  if (!response.ok || response.headers.get('content-type')?.includes('text/html')) {
    throw new Error(`${response.url} is not being served.`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
