import { openBilling } from '@billing-adapter';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { useAccountId } from '@/shared/hooks/useAccountId';

import { CurrentPlan } from '../components/CurrentPlan';
import { PlanCards } from '../components/PlanCards';
import { ShopPage } from '../components/ShopPage';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const billing = useMemo(() => openBilling(accountId), [accountId]);
  if (billing) return <ShopPage billing={billing} />;
  return (
    <Page title={t('plans.title')}>
      <CurrentPlan />
      <Notice tone="neutral" message={t('plans.unavailable')} />
      <PlanCards />
    </Page>
  );
}
