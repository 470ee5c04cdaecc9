import { useEffect, useState } from 'react';

import { startSiren, stopSiren, watchSoundBlocked } from '@/shared/device/siren';
import { warn } from '@/shared/warn';

let holders = 0;

/** Sounds the one siren for as long as any mounted component wants it. */
export function useSiren(sounding: boolean): { blocked: boolean } {
  const [blocked, setBlocked] = useState(false);
  useEffect(() => {
    if (!sounding) return;
    holders += 1;
    startSiren().catch(warn('Could not sound the siren'));
    return () => {
      holders -= 1;
      if (holders === 0) stopSiren();
    };
  }, [sounding]);
  useEffect(() => watchSoundBlocked(setBlocked), []);
  return { blocked };
}
