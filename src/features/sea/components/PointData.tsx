import type { LatLon } from '@domain/geo';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/features/account';
import { Badge } from '@/shared/components/Badge';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Notice } from '@/shared/components/Notice';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { UpgradePrompt } from '@/shared/components/UpgradePrompt';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette } from '@/shared/theme';

import { SAME_POINT_NM, usePointData } from '../hooks/usePointData';
import { PointDays } from './PointDays';

interface Props {
  position: LatLon;
  /** What can be done with a point at sea. */
  children: ReactNode;
}

export function PointData({ position, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, limits, known } = useEntitlement();
  const { table, saved, error, retry } = usePointData(position);

  if (table?.on_land) return <Notice tone="neutral" message={t('sea.point.onLand')} />;
  return (
    <>
      {children}
      {saved && (
        <Notice
          icon={CloudOff}
          title={t('sea.dataFrom', { time: format.when(saved.fetchedAt) })}
          message={
            saved.milesAway < SAME_POINT_NM
              ? t('sea.point.savedHere')
              : t('sea.point.saved', { distance: format.miles(saved.milesAway) })
          }
        />
      )}
      {!table && (error ? <Problem error={error} onRetry={retry} /> : <LoadingCards />)}
      {table && (
        <>
          {table.sources.some(({ demo }) => demo) && <Badge solid tone="navy" label={t('sea.demo')} />}
          {limits.depth && (
            <Text variant="caption" color={palette.ink}>
              {t('sea.point.depth', {
                depth: table.depth === null ? '–' : `${format.number(table.depth)} m`,
              })}
            </Text>
          )}
          <PointDays rows={table.rows} />
          {known && plan !== 'pro_plus' && <UpgradePrompt message={t(`sea.upgrade.${plan}`)} />}
          {table.sources.map(({ name, imported_at }) => (
            <Text key={name + imported_at} variant="caption">
              {t('sea.point.source', { name, time: format.when(imported_at) })}
            </Text>
          ))}
        </>
      )}
    </>
  );
}
