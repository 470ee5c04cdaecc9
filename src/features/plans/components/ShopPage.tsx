import { isPaidUp, PRODUCTS } from '@domain/subscription';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { useNow } from '@/shared/hooks/useNow';

import { type Order, useShop } from '../hooks/useShop';
import { useSubscription } from '../hooks/useSubscription';
import { orderNews } from '../order-news';
import type { Billing, Product } from '../service/billing';
import { CurrentPlan } from './CurrentPlan';
import { PlanCards } from './PlanCards';

const LOOKS = {
  slow: { tone: 'navy', icon: Clock },
  confirming: { tone: 'navy', icon: Clock },
  purchased: { tone: 'success', icon: CircleCheck },
  restored: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral' },
  nothingToRestore: { tone: 'neutral' },
  failed: { tone: 'warning' },
  restoreFailed: { tone: 'warning' },
} as const;

export function ShopPage({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation();
  const shop = useShop(billing);
  const { products, owned, place, underWay } = shop;
  const subscription = useSubscription().data;
  const now = useNow();
  const confirmed = subscription && (isPaidUp(subscription, now) ? subscription.product : null);
  const news = orderNews(shop, confirmed, now);

  const ordering = (order: Order): { busy: boolean; disabled: boolean; onPress: () => void } => ({
    busy: underWay?.order === order,
    disabled: underWay !== undefined && underWay.order !== order,
    onPress: () => place(order),
  });

  function offer({ id, price }: Product): ReactElement {
    const { plan, period } = PRODUCTS[id];
    const label = t(`plans.offer.${period}`, { plan: t(`plans.names.${plan}`), price });
    return id === confirmed || id === owned ? (
      <Notice key={id} tone="navy" title={label} message={t('plans.yours')} />
    ) : (
      <Button key={id} label={label} variant={period === 'month' ? 'primary' : 'outline'} {...ordering(id)} />
    );
  }

  return (
    <Page
      title={t('plans.title')}
      footer={news && <Notice {...LOOKS[news]} message={t(`plans.news.${news}`)} />}
    >
      <CurrentPlan />
      {products.isError && (
        <Notice
          message={t('plans.noPrices')}
          action={{ label: t('common.retry'), onPress: () => void products.refetch() }}
        />
      )}
      <PlanCards
        offers={(plan) =>
          products.isPending ? (
            <Text variant="caption">{t('plans.loadingPrices')}</Text>
          ) : (
            products.data?.filter(({ id }) => PRODUCTS[id].plan === plan).map(offer)
          )
        }
      />
      <Button variant="link" label={t('plans.restore')} {...ordering('restore')} />
      <Text variant="caption" centred>
        {t('plans.terms')}
      </Text>
    </Page>
  );
}
