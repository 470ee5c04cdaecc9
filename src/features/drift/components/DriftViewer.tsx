import { courseSpan } from '@domain/drift-course';
import type { DriftDetail } from '@domain/drift-share';
import { areaCaption } from '@domain/drift-words';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chart } from '@/shared/chart';
import { Text } from '@/shared/components/Text';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { space } from '@/shared/theme';
import { useOwnFix } from '@/store/usePositionStore';

import { useDriftShapes } from '../hooks/useDriftShapes';
import { usePlayback } from '../hooks/usePlayback';
import { DriftBadges } from './DriftBadges';
import { DriftDays } from './DriftDays';
import { DriftFacts } from './DriftFacts';
import { RescueNotes } from './RescueNotes';
import { Scrubber } from './Scrubber';

/** The chart stays in sight while the scrubber and the cards that move it scroll below. */
export function DriftViewer({ drift }: { drift: DriftDetail }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const own = useOwnFix(useIsFocused());
  const playback = usePlayback(courseSpan(drift));
  const shapes = useDriftShapes(drift, playback.time);
  return (
    <>
      <View style={styles.chart}>
        <Chart accessibilityLabel={t('drift.detail.chart')} own={own} {...shapes} />
        <View style={styles.badges}>
          <DriftBadges drift={{ demo: drift.demo }} />
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="caption">{areaCaption(drift, language)}</Text>
        <DriftBadges drift={{ demo: false, notes: drift.notes }} />
        <RescueNotes notes={drift.notes} />
        <Scrubber drift={drift} playback={playback} own={own} />
        <DriftDays drift={drift} time={playback.playing ? undefined : playback.time} onSeek={playback.seek} />
        <DriftFacts hideCaption drift={drift} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: '44%' },
  badges: { position: 'absolute', top: space.sm, left: space.lg, pointerEvents: 'none' },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
