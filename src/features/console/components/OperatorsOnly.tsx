import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';
import { useSessionStore } from '@/store/useSessionStore';

import { signOut } from '../service/sign-out';
import { DeskBar } from './DeskBar';

export function OperatorsOnly(): ReactElement {
  const { t } = useTranslation();
  const email = useSessionStore(({ account }) => account?.email);
  return (
    <>
      <DeskBar />
      <BlankState
        icon={Lock}
        title={t('desk.refusal.title')}
        message={t('desk.refusal.message', { email })}
        action={{ label: t('desk.account.signOut'), onPress: signOut }}
      />
    </>
  );
}
