import { useNavigation, useNavigationState } from '@react-navigation/native';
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
  useEffect(() => void startSos(), []);

  const liveId = emergency && isLive(emergency) && emergency.id;
  useEffect(() => {
    if (liveId) navigation.dispatch(showOwnAlert({ kind: 'sos' }));
  }, [liveId, navigation]);

  // Nothing may hide a running countdown: not a link, nor a browser's back button.
  const frontKey = useNavigationState(({ routes, index }) => routes[index].key);
  const counting = countdown?.kind;
  useEffect(() => {
    if (counting) navigation.dispatch(showOwnAlert({ kind: counting }));
  }, [counting, frontKey, navigation]);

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
