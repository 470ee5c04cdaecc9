import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/Badge';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Text } from '@/shared/components/Text';
import { useExplain } from '@/shared/i18n/useExplain';
import { useFormat } from '@/shared/i18n/useFormat';

import { useCredits } from '../hooks/useCredits';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { date } = useFormat();
  const explain = useExplain();
  const { sea, directory } = useCredits();
  return (
    <Page title={t('about.title')}>
      <Text variant="title">{t('common.appName')}</Text>
      <Text variant="caption">{t('about.version', { version: Constants.expoConfig?.version })}</Text>
      <Notice
        tone="navy"
        title={t('onboarding.disclaimer.title')}
        message={`${t('onboarding.disclaimer.body')} ${t('onboarding.disclaimer.coverage')}`}
      />
      <RowGroup title={t('about.sea.title')}>
        {sea.data?.map(({ name, imported_at, demo }) => (
          <Row
            key={name}
            title={name}
            detail={t('about.sea.imported', { date: date(imported_at) })}
            trailing={demo && <Badge tone="warning" label={t('about.sea.demo')} />}
          />
        ))}
        {sea.data?.length === 0 && <Row title={t('about.sea.none')} />}
        {!sea.data &&
          (sea.error ? (
            <Row title={t('common.retry')} detail={explain(sea.error)} onPress={sea.refetch} />
          ) : (
            <Row title={t('common.loading')} />
          ))}
      </RowGroup>
      <RowGroup title={t('about.credits')}>
        <Row title={t('about.chart.title')} detail={t('about.chart.detail')} />
        <Row title={t('about.leeway.title')} detail={t('about.leeway.detail')} />
        <Row title={t('about.directory.title')} detail={t('about.directory.detail')} />
        {directory.length > 0 && <Row title={t('about.directory.sources')} detail={directory.join(', ')} />}
      </RowGroup>
    </Page>
  );
}
