import type { LatLon } from '@domain/geo';
import { formatLatitude, formatLongitude } from '@domain/notation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/shared/i18n/useFormat';

import { Card } from './Card';
import { Text } from './Text';

interface Props {
  label: string;
  /** A position never shows without its age. */
  fix: (LatLon & { ageMs: number; accuracyM: number | null }) | null;
  footnote?: string;
}

export function PositionCard({ label, fix, footnote }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Text variant="caption">
        {format.line(
          label,
          fix && format.age(fix.ageMs),
          fix?.accuracyM != null && format.accuracy(fix.accuracyM),
        )}
      </Text>
      {fix ? (
        <Text variant="figure" selectable maxFontSizeMultiplier={1.2}>
          {`${formatLatitude(fix.lat)}\n${formatLongitude(fix.lon)}`}
        </Text>
      ) : (
        <Text variant="heading">{t('common.noPosition')}</Text>
      )}
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </Card>
  );
}
