import { useEffect } from 'react';

import { useEntitlement } from '@/features/account';
import { waypointBook } from '@/features/waypoints';
import { useAccountId } from '@/shared/hooks/useAccountId';
import { rereadLogbook } from '@/shared/logbook';
import { warn } from '@/shared/warn';
import { phaseOf } from '@/store/own-alert';
import { useSosStore } from '@/store/useSosStore';

import { useRefresh } from './useRefresh';

const SELDOM = { staleTime: 5 * 60_000 };

/** Fills the logbook while there is signal, so that it is there at sea even if it was never opened ashore. */
export function useLogbookWatch(): void {
  const accountId = useAccountId();
  const { plan } = useEntitlement();
  // On a thin link, a restore would starve an SOS.
  const calm = useSosStore(({ countdown, emergency }) => !countdown && !emergency);
  useRefresh('waypoints', calm, SELDOM);
  useRefresh('trips', calm, SELDOM);
  useRefresh('alerts', calm, SELDOM);

  const phases = useSosStore(({ emergency, test, reports }) =>
    [emergency, test, ...reports].map((alert) => alert && phaseOf(alert)).join(),
  );
  useEffect(() => void rereadLogbook('alerts'), [phases]);

  useEffect(() => {
    if (plan !== 'free') void waypointBook.retryRefused(accountId).catch(warn('Could not retry waypoints'));
  }, [accountId, plan]);
}
