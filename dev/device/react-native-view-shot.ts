/** Nothing draws views here, so every capture is these bytes: a PNG's signature. */
export const FAKE_CAPTURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export async function captureRef(
  view: { current: unknown },
  { result }: { result: string },
): Promise<string> {
  if (!view.current) throw new Error('ref.current is null');
  return result === 'base64' ? Buffer.from(FAKE_CAPTURE).toString('base64') : 'file:///cache/capture.png';
}
