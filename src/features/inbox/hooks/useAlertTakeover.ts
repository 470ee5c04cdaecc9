import { isOpen } from '@domain/alert';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Routes } from '@/shared/navigation/routes';
import { isLive } from '@/store/own-alert';
import { type SosState, useSosStore } from '@/store/useSosStore';

import { useIsUnseen } from '../tellings';
import { useInbox } from './useInbox';

function hasOwnTrouble({ countdown, emergency }: SosState): boolean {
  return countdown !== null || (emergency !== null && isLive(emergency));
}

/** Brings each open alert that nobody has seen to the front, one at a time and real ones first. */
export function useAlertTakeover(): void {
  const navigation = useNavigation();
  const isUnseen = useIsUnseen();
  const { data, answeredAt = 0 } = useInbox();
  const [launchedAt] = useState(Date.now);
  const front = useNavigationState((state) => state.routes[state.index]);
  const own = useSosStore();
  // After Cancel, that screen is about to leave, and would take along whatever lay over it.
  const leaving = front.name === 'Sos' && !own.emergency;
  const free = own.loaded && !hasOwnTrouble(own) && !leaving;

  // What an earlier launch saved may have ended long ago, so it sounds no alarm.
  const alerts = data && answeredAt >= launchedAt ? data.alerts : [];
  const shownId = front.name === 'IncomingAlert' ? (front.params as Routes['IncomingAlert']).id : null;
  const unseen = alerts.filter((alert) => isOpen(alert.state) && isUnseen(alert));
  const real = unseen.filter(({ kind }) => kind !== 'test');
  const queue = real.length > 0 || shownId ? real : unseen;
  const next = free && !queue.some(({ id }) => id === shownId) ? queue.at(-1)?.id : undefined;

  useEffect(() => {
    if (next) navigation.navigate('IncomingAlert', { id: next, unasked: true });
  }, [navigation, next]);
}
