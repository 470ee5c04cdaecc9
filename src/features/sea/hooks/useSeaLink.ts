import { type SeaAccess, seaAccessSchema } from '@domain/sea-conditions';
import { useEffect, useEffectEvent } from 'react';

import { onDisconnect } from '@/shared/device/network';
import { useSavedQuery } from '@/shared/hooks/useSavedQuery';
import { isWaiting } from '@/store/own-alert';
import { useSosStore } from '@/store/useSosStore';

import { loadAccess } from '../service/tiles';

const CHECK_MS = 60_000;

export interface SeaLink {
  editions: SeaAccess['editions'] | undefined;
  /** The server has lately confirmed `editions`, so tiles of those are the newest that there are. */
  live: boolean;
  /** Why it has not. */
  error: Error | null;
  /** An alert waits to be sent, and has the link to itself. */
  paused: boolean;
  mayDownload: boolean;
}

/** Watches for a new import, and for the loss of signal, while a layer is in sight. */
export function useSeaLink(watching: boolean, now: number): SeaLink {
  const paused = useSosStore(({ emergency, test, reports }) =>
    [emergency, test, ...reports].some((alert) => alert !== null && isWaiting(alert)),
  );
  const polling = watching && !paused;
  const {
    data,
    answeredAt = 0,
    error,
    refetch,
  } = useSavedQuery({
    name: 'sea-access',
    schema: seaAccessSchema,
    ask: loadAccess,
    refetchInterval: polling && CHECK_MS,
  });

  const check = useEffectEvent(refetch);
  useEffect(() => {
    if (!polling) return;
    check();
    return onDisconnect(() => check());
  }, [polling]);

  return {
    editions: data?.editions,
    live: !error && now - answeredAt < 2 * CHECK_MS,
    error,
    paused,
    mayDownload: polling && data !== undefined,
  };
}
