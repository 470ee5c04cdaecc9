import { PLAN_LIMITS } from '@domain/entitlement';
import type { PaidPlan } from '@domain/subscription';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { palette, space } from '@/shared/theme';

const PAID_PLANS: PaidPlan[] = ['pro', 'pro_plus'];

function featuresOf(plan: PaidPlan, t: TFunction): string[] {
  const limits = PLAN_LIMITS[plan];
  const names = [
    limits.past_days > 0 ? 'forecastAndPast' : 'forecast',
    'depth',
    limits.waypoints === null ? 'allWaypoints' : 'waypoints',
    'drifts',
    limits.history_days === null ? 'allHistory' : 'history',
  ] as const;
  return names.map((name) => t(`plans.features.${name}`, { ...limits }));
}

interface Props {
  /** The ways to buy a plan, shown at the foot of its card. */
  offers?: (plan: PaidPlan) => ReactNode;
}

export function PlanCards({ offers }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {PAID_PLANS.map((plan) => (
        <Card key={plan} style={styles.card}>
          <Text variant="heading" role="heading">
            {t(`plans.names.${plan}`)}
          </Text>
          {featuresOf(plan, t).map((feature) => (
            <View key={feature} style={styles.feature}>
              <Check size={18} color={palette.navy} />
              <Text variant="caption" color={palette.ink} style={styles.words}>
                {feature}
              </Text>
            </View>
          ))}
          {offers?.(plan)}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  feature: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
