import type { DriftRun } from '@domain/drift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { palette, space } from '@/shared/theme';

import { useFactWords } from '../hooks/useDriftWords';

interface Props {
  drift: DriftRun;
  utc?: boolean;
  /** The chart already carries it. */
  hideCaption?: boolean;
}

/** How the drift ends, what its search area means, and what data it was made from. */
export function DriftFacts({ drift, utc, hideCaption }: Props): ReactElement {
  const { t } = useTranslation();
  const { outcome, outcomeNote, caption, data } = useFactWords(drift, utc);
  return (
    <View style={styles.facts}>
      <Notice tone={drift.outcome === 'no_data' ? 'warning' : 'navy'} title={outcome} message={outcomeNote} />
      {!hideCaption && (
        <Text variant="caption" color={palette.ink}>
          {caption}
        </Text>
      )}
      {drift.demo && (
        <Text variant="label" color={palette.ochre}>
          {t('drift.demoWarning')}
        </Text>
      )}
      <Text variant="caption">{data.map(({ source, age }) => `${source} (${age})`).join('\n')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.sm },
});
