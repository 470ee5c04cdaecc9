import type { PointTable } from '@domain/sea-conditions';
import { FORECAST_LAYERS } from '@domain/sea-layers';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useNow } from '@/shared/hooks/useNow';

import { DayTable } from './DayTable';

const dayOf = (at: string | number): number => startOfDay(at).getTime();

export function PointDays({ rows }: Pick<PointTable, 'rows'>): ReactElement {
  const { t } = useTranslation();
  const today = dayOf(useNow(60_000));
  const [withPast, setWithPast] = useState(false);
  if (rows.every((row) => FORECAST_LAYERS.every((layer) => row[layer] === null))) {
    return <Notice tone="neutral" message={t('sea.point.noData')} />;
  }

  const days = [...new Set(rows.map(({ at }) => dayOf(at)))];
  const ahead = days.filter((day) => day >= today);
  // A table that was saved some days ago may have only past days.
  const shown = withPast || ahead.length === 0 ? days : ahead;
  return (
    <>
      <Text variant="caption">{t('sea.point.slide')}</Text>
      {shown.length < days.length && (
        <Button variant="link" label={t('sea.point.earlier')} onPress={() => setWithPast(true)} />
      )}
      {shown.map((day) => (
        <DayTable key={day} rows={rows.filter(({ at }) => dayOf(at) === day)} />
      ))}
      <Text variant="caption">{t('sea.point.key')}</Text>
    </>
  );
}
