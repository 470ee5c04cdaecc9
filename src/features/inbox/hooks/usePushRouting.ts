import type { PushData } from '@domain/push';
import { useLinkTo, useNavigation } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { notifications } from '@/shared/device/notifications';
import { navigator } from '@/shared/navigation/navigator';
import { showOwnAlert } from '@/shared/navigation/show-own-alert';
import { warn } from '@/shared/warn';
import { useSessionStore } from '@/store/useSessionStore';
import { useSosStore } from '@/store/useSosStore';

import { markNoticeOpened } from '../service/inbox';
import { INBOX } from './useInbox';

const TAPPED = 'tapped-push';

const onNavigatorReady = (listener: () => void): (() => void) => navigator.addListener('ready', listener);

/** The push that opened an alert. Over a poor link it may be all that is known of it. */
export function useTappedPush(alertId: string): PushData | undefined {
  return useQuery<PushData>({ queryKey: [TAPPED, alertId], queryFn: skipToken }).data;
}

/** A push that arrives refreshes the inbox. One that is tapped opens its path, as a link would. */
export function usePushRouting(): void {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const queryClient = useQueryClient();
  const loaded = useSosStore((state) => state.loaded);
  // The tap that starts the app is there before any link can be followed.
  const ready = useSyncExternalStore(onNavigatorReady, navigator.isReady);

  const follow = useEffectEvent(async (push: PushData) => {
    const { user_id, audience, alert, path, notice_id } = push;
    const { countdown } = useSosStore.getState();
    if (user_id !== useSessionStore.getState().account?.id) return;
    if (countdown) return navigation.dispatch(showOwnAlert({ kind: countdown.kind }));
    if (alert) queryClient.setQueryData([TAPPED, alert.id], push);
    if (alert && audience === 'mariner') navigation.dispatch(showOwnAlert(alert));
    else linkTo(path);
    await markNoticeOpened(notice_id);
  });

  useEffect(() => {
    if (!loaded || !ready) return;
    return notifications.onTapped((push) => void follow(push).catch(warn('Could not open a notification')));
  }, [loaded, ready]);

  useEffect(
    () => notifications.onReceived(() => void queryClient.invalidateQueries({ queryKey: [INBOX] })),
    [queryClient],
  );
}
