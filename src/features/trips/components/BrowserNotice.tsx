import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Notice } from '@/shared/components/Notice';

export function BrowserNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') return null;
  return <Notice tone="navy" title={t('trip.browser.title')} message={t('trip.browser.message')} />;
}
