import { useNavigation } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { notifications } from '@/shared/device/notifications';
import { showOwnAlert } from '@/shared/navigation/show-own-alert';
import { isLive, phaseOf } from '@/store/own-alert';
import { useSosStore } from '@/store/useSosStore';

import { startSos } from '../service';
import { catchUpOn } from '../service/alert-status';
import { alertStatusQuery } from './useAlertStatus';
import { ownAlerts } from './useOwnBanners';

/** Brings up a countdown or an open emergency, as after a restart, and keeps own alerts' news fresh. */
export function useSosWatch(): void {
  const navigation = useNavigation();
  const state = useSosStore();
  const { countdown, emergency } = state;
  const foremost = countdown ?? (emergency && isLive(emergency) ? emergency : null);
  const testId = foremost?.kind === 'test' && foremost.id;
  const sosId = foremost?.kind === 'sos' && foremost.id;

  useEffect(() => void startSos(), []);
  useEffect(() => {
    if (sosId || testId) navigation.dispatch(showOwnAlert({ kind: sosId ? 'sos' : 'test' }));
  }, [navigation, sosId, testId]);

  // A closed alert is still followed, because an operator can reopen it.
  const followed = ownAlerts(state).filter(
    (alert) => alert.kind !== 'test' && phaseOf(alert) !== 'cancelled',
  );
  useQueries({ queries: followed.map(alertStatusQuery) });

  useEffect(
    () =>
      notifications.onReceived(({ audience, alert }) => {
        if (audience === 'mariner' && alert && alert.kind !== 'test') catchUpOn(alert.id);
      }),
    [],
  );
}
