import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { onForegroundChange } from '@/shared/device/app-state';
import { notifications } from '@/shared/device/notifications';
import { openPhoneSettings } from '@/shared/device/phone-settings';
import { warn } from '@/shared/warn';
import { useSessionStore } from '@/store/useSessionStore';

import { registerPushToken } from '../service/push-registration';

const ACCESS = ['push-access'];
const TOKEN = ['push-token'];
const RETRY_MS = 60_000;

const UNTIL_IT_WORKS = {
  staleTime: Infinity,
  refetchInterval: ({ state }: { state: { error: unknown } }) => (state.error ? RETRY_MS : false),
} as const;

export interface PushProblem {
  /** False when an earlier launch may have registered this phone. */
  certain: boolean;
  message: string;
  remedy?: { label: string; onPress: () => void };
}

/** Registers this phone for the account's pushes, and says what keeps them from arriving, if anything. */
export function usePushProblem(): PushProblem | null {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const accountId = useSessionStore(({ status, account }) =>
    status === 'signed_in' ? account?.id : undefined,
  );
  const { data: access, refetch: readAccess } = useQuery({ queryKey: ACCESS, queryFn: notifications.access });
  const token = useQuery({ queryKey: TOKEN, queryFn: notifications.token, ...UNTIL_IT_WORKS });
  const device = token.data;
  const registration = useQuery({
    queryKey: ['push-registration', accountId, device],
    queryFn: accountId && device ? () => registerPushToken(device) : skipToken,
    ...UNTIL_IT_WORKS,
  });

  useEffect(() => notifications.onToken((next) => queryClient.setQueryData(TOKEN, next)), [queryClient]);
  useEffect(() => onForegroundChange(() => void readAccess()), [readAccess]);

  if (!access) return null;
  if (access.level === 'unsupported') return { certain: true, message: t('inbox.push.unsupported') };
  if (access.level !== 'granted') {
    const allow = access.canAskAgain ? notifications.ask : openPhoneSettings;
    const onPress = (): void =>
      void allow().then(() => readAccess(), warn('Could not ask for notifications'));
    return {
      certain: true,
      message: t('inbox.push.forbidden'),
      remedy: { label: t('inbox.push.allow'), onPress },
    };
  }
  if (!token.isError && !registration.isError) return null;
  const failed = token.isError ? token : registration;
  return {
    certain: token.isError,
    message: t(token.isError ? 'inbox.push.no_token' : 'inbox.push.unconfirmed'),
    remedy: { label: t('common.retry'), onPress: () => void failed.refetch() },
  };
}
