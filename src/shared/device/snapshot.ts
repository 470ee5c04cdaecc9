import { strToU8 } from 'fflate';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A view as a PNG. On Android it must not be `collapsable`, and a map in it would come out blank. */
export async function snapshot(view: RefObject<View | null>): Promise<Uint8Array> {
  // On iOS the default way of capturing gives a blank picture of a large view, and reports success.
  const png = await captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
  return strToU8(atob(png), true);
}
