import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page tab title={t('common.appName')}>
      <Text>{t('common.disclaimer')}</Text>
    </Page>
  );
}
