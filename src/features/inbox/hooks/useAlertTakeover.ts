import { isOpen } from '@domain/alert';
import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Routes } from '@/shared/navigation/routes';
import { useSosStore } from '@/store/useSosStore';

import { hasOwnTrouble } from '../own-trouble';
import { useIsUnseen } from '../tellings';
import { INBOX, useInbox } from './useInbox';

/** Brings each open alert that nobody has seen to the front, one at a time and real ones first. */
export function useAlertTakeover(): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isUnseen = useIsUnseen();
  const alerts = useInbox().data?.alerts ?? [];
  const front = useNavigationState((state) => state.routes[state.index]);
  const free = useSosStore((state) => state.loaded && !hasOwnTrouble(state)) && front.name !== 'Sos';

  const shownId = front.name === 'IncomingAlert' ? (front.params as Routes['IncomingAlert']).id : null;
  const unseen = alerts.filter((alert) => isOpen(alert.state) && isUnseen(alert));
  const real = unseen.filter(({ kind }) => kind !== 'test');
  const queue = real.length > 0 || shownId ? real : unseen;
  const next = free && !queue.some(({ id }) => id === shownId) ? queue.at(-1)?.id : undefined;

  useEffect(() => {
    if (!next) return;
    void queryClient.invalidateQueries({ queryKey: [INBOX, next] });
    navigation.dispatch(StackActions.push('IncomingAlert', { id: next, unasked: true }));
  }, [navigation, next, queryClient]);
}
