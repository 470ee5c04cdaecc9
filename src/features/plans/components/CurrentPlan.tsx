import { isPaidUp, PRODUCTS, type Subscription } from '@domain/subscription';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { useNow } from '@/shared/hooks/useNow';
import { useFormat } from '@/shared/i18n/useFormat';
import { space } from '@/shared/theme';

import { useStanding } from '../hooks/useStanding';
import { useSubscription } from '../hooks/useSubscription';

function SubscriptionState({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(60_000);
  const { product, status, period_end } = subscription;
  const values = { plan: t(`plans.names.${PRODUCTS[product].plan}`), date: format.date(period_end) };
  if (status === 'past_due') return <Notice message={t('plans.status.past_due', values)} />;
  if (!isPaidUp(subscription, now)) return <Text variant="caption">{t('plans.status.ended', values)}</Text>;
  return <Badge tone="navy" label={t(`plans.status.${status}`, values)} />;
}

export function CurrentPlan(): ReactElement {
  const { t } = useTranslation();
  const { date } = useFormat();
  const standing = useStanding();
  const { data: subscription, error, refetch } = useSubscription();
  if (!standing) return error ? <Problem error={error} onRetry={refetch} /> : <LoadingCards count={1} />;
  return (
    <>
      <Card style={styles.card}>
        <Text variant="caption">{t('plans.current')}</Text>
        <Text variant="title">{standing.name}</Text>
        {standing.trial && (
          <>
            <Badge tone="navy" solid label={standing.trial.left} />
            <Text variant="caption">{t('plans.trialEnds', { date: date(standing.trial.endsAt) })}</Text>
          </>
        )}
        {subscription && <SubscriptionState subscription={subscription} />}
        <Text variant="caption">{t('plans.alwaysFree')}</Text>
      </Card>
      {error && <Notice tone="neutral" message={t('plans.stale')} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
