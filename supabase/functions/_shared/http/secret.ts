import { createHash, timingSafeEqual } from 'node:crypto';

import { Refused } from './refused.ts';
import { setting } from './settings.ts';

function digest(text: string): Uint8Array {
  return createHash('sha256').update(text).digest();
}

/** Refuses everyone but the bearer of that setting's secret, and everyone if it is unset. */
export function requireBearer(request: Request, secretSetting: string): void {
  const secret = setting(secretSetting);
  const given = request.headers.get('Authorization') ?? '';
  if (!secret || !timingSafeEqual(digest(given), digest(`Bearer ${secret}`)))
    throw new Refused(401, 'not_signed_in');
}
