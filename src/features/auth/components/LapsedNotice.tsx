import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { useSessionStore } from '@/store/useSessionStore';

export function LapsedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lapsed = useSessionStore(({ status }) => status === 'lapsed');
  if (!lapsed) return null;
  return (
    <Notice
      title={t('auth.again.title')}
      message={t('auth.again.consequence')}
      action={{ label: t('auth.again.action'), onPress: () => navigation.navigate('SignInAgain') }}
    />
  );
}
