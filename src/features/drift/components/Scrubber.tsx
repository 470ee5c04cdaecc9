import type { DriftRun } from '@domain/drift';
import { HOUR_MS, lineEnd, searchPointAt, searchRadiusNm } from '@domain/drift-course';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { StepSlider } from '@/shared/components/StepSlider';
import { Text } from '@/shared/components/Text';
import type { DeviceFix } from '@/shared/device/fix';
import { useNow } from '@/shared/hooks/useNow';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette, radius, space } from '@/shared/theme';

import { unbroken, useFactWords, useLeg } from '../hooks/useDriftWords';
import type { Playback } from '../hooks/usePlayback';

interface Props {
  drift: DriftRun;
  playback: Playback;
  own: DeviceFix | null;
}

export function Scrubber({
  drift,
  playback: { from, to, time, playing, toggle, seek },
  own,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const leg = useLeg();
  const now = useNow();
  const { outcome } = useFactWords(drift);
  const point = searchPointAt(drift, time ?? from);
  const hourOf = (moment: number): number => Math.ceil((moment - from) / HOUR_MS);
  const moment = time === undefined ? t('drift.detail.whole') : `${format.day(time)} ${format.time(time)}`;
  const position = unbroken(point);
  const pastLandfall = Date.parse(point.t) > Date.parse(lineEnd(drift).t);
  const lines =
    time === undefined
      ? [outcome, `${t('drift.start')}: ${position}`]
      : [
          pastLandfall ? t('drift.middle', { position }) : position,
          t('drift.within', { distance: format.miles(searchRadiusNm(drift, point)) }),
        ];
  return (
    <View>
      <View style={styles.controls}>
        <View style={styles.play}>
          <IconButton
            icon={playing ? Pause : Play}
            color={palette.white}
            label={t(playing ? 'drift.detail.pause' : 'drift.detail.play')}
            onPress={toggle}
          />
        </View>
        <StepSlider
          label={t('drift.detail.time')}
          value={hourOf(time ?? to)}
          valueText={moment}
          maximumValue={hourOf(to)}
          onValueChange={(hour) => seek(Math.min(to, from + hour * HOUR_MS))}
        />
        {from <= now && now <= to && (
          <Button variant="secondary" label={t('drift.detail.now')} onPress={() => seek(now)} />
        )}
      </View>
      <Text variant="strong">{moment}</Text>
      <Text variant="caption" selectable>
        {lines.join('\n')}
      </Text>
      {own && (
        <Text variant="caption">
          {t('drift.detail.fromYou', { ...leg(own, point), age: format.age(now - own.at) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.sm },
  play: { borderRadius: radius.pill, backgroundColor: palette.navy },
});
