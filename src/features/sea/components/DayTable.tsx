import { formatBearing } from '@domain/notation';
import type { SeaConditions } from '@domain/sea-conditions';
import { FORECAST_LAYERS, type ForecastLayer } from '@domain/sea-layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette, space } from '@/shared/theme';

import { useTimeNames } from '../hooks/useTimeNames';

const MISSING = '–';

interface Column {
  decimals: number;
  width: number;
  direction?: 'wind_from' | 'current_to' | 'wave_from';
}

const COLUMNS: Record<ForecastLayer, Column> = {
  wind: { decimals: 0, width: 84, direction: 'wind_from' },
  current: { decimals: 1, width: 106, direction: 'current_to' },
  wave_height: { decimals: 1, width: 92, direction: 'wave_from' },
  wave_period: { decimals: 0, width: 70 },
  wave_energy: { decimals: 1, width: 70 },
  tide: { decimals: 2, width: 64 },
  temperature: { decimals: 1, width: 60 },
  salinity: { decimals: 1, width: 84 },
  oxygen: { decimals: 0, width: 82 },
  chlorophyll: { decimals: 2, width: 92 },
};

/** One day of a point's data. The hours stay in place while the layers scroll sideways. */
export function DayTable({ rows }: { rows: SeaConditions[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const day = useTimeNames().day(rows[0].at);

  const columns = FORECAST_LAYERS.map((layer) => {
    const { decimals, width, direction } = COLUMNS[layer];
    return {
      name: t(`sea.columns.${layer}`),
      unit: format.line(
        t(`sea.units.${layer}`),
        direction && t(direction === 'current_to' ? 'sea.to' : 'sea.from'),
      ),
      style: [styles.cell, { width: width * fontScale }],
      read(row: SeaConditions): string {
        const bearing = direction ? row[direction] : null;
        const value = row[layer];
        return value === null
          ? MISSING
          : format.line(format.number(value, decimals), bearing !== null && formatBearing(bearing));
      },
    };
  });
  const spoken = (row: SeaConditions): string =>
    [format.time(row.at), ...columns.map(({ name, unit, read }) => `${name} (${unit}) ${read(row)}`)].join(
      '; ',
    );

  return (
    <View>
      <Text variant="strong" role="heading">
        {day}
      </Text>
      <View style={styles.row}>
        <View aria-hidden>
          <View style={styles.cell}>
            <Text variant="label">{t('sea.columns.time')}</Text>
            <Text variant="caption">{t('sea.localTime')}</Text>
          </View>
          {rows.map(({ at }, index) => (
            <View key={at} style={[styles.cell, index % 2 === 0 && styles.shaded]}>
              <Text variant="caption">{format.time(at)}</Text>
            </View>
          ))}
        </View>
        <ScrollView horizontal tabIndex={0}>
          <View role="table" aria-label={day}>
            <View role="row" style={styles.row}>
              {columns.map(({ name, unit, style }) => (
                <View key={name} role="columnheader" style={style}>
                  <Text variant="label" numberOfLines={1}>
                    {name}
                  </Text>
                  <Text variant="caption" numberOfLines={1}>
                    {unit}
                  </Text>
                </View>
              ))}
            </View>
            {rows.map((row, index) => (
              <View
                key={row.at}
                accessible
                role="row"
                aria-label={spoken(row)}
                style={[styles.row, index % 2 === 0 && styles.shaded]}
              >
                {columns.map(({ name, style, read }) => (
                  <Text
                    key={name}
                    role="cell"
                    variant="caption"
                    color={palette.ink}
                    numberOfLines={1}
                    style={style}
                  >
                    {read(row)}
                  </Text>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { paddingHorizontal: space.xs, paddingVertical: 6 },
  shaded: { backgroundColor: palette.card },
});
