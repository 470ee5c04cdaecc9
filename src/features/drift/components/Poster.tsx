import type { DriftDetail } from '@domain/drift-share';
import { MARGIN, PICTURE, STILL_PIXELS_PER_POINT } from '@domain/picture/frame';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { snapshot } from '@/shared/device/snapshot';
import { fonts, palette } from '@/shared/theme';

import type { PosterOrder } from '../hooks/useDriftFiles';
import { useDayWords, useFactWords } from '../hooks/useDriftWords';
import { PosterPicture } from './PosterPicture';

interface Props {
  drift: DriftDetail;
  order: PosterOrder;
}

/** What the PNG shows. It is laid out off screen, and captured once its picture has loaded. */
export function Poster({ drift, order }: Props): ReactElement {
  const { t } = useTranslation();
  const days = useDayWords(drift);
  const facts = useFactWords(drift);
  const poster = useRef<View>(null);
  // The file is as wide from any screen.
  const unit = STILL_PIXELS_PER_POINT / PixelRatio.get();
  const type = { fontSize: 12 * unit, lineHeight: 16 * unit };
  const sections: { heading?: string; lines: (string | false | null)[] }[] = [
    ...drift.notes.slice(0, 1).map(({ message }) => ({ heading: t('drift.fromRescue'), lines: [message] })),
    ...days.map(({ period, headline, details }) => ({ heading: period, lines: [headline, ...details] })),
    { heading: facts.outcome, lines: [facts.outcomeNote, drift.area_cut_short && t('drift.areaCutShort')] },
    { lines: [drift.demo && t('drift.demoWarning'), ...facts.data.map(({ source }) => source)] },
    { heading: t('common.appName'), lines: [t('common.disclaimer')] },
  ];
  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={poster} collapsable={false} style={[styles.poster, { width: PICTURE.width * unit }]}>
        <PosterPicture
          uri={order.picture}
          size={{ width: PICTURE.width * unit, height: PICTURE.height * unit }}
          onLoad={() => order.resolve(snapshot(poster))}
          onError={() => order.reject(new Error('The picture did not load.'))}
        />
        <View style={{ padding: MARGIN * unit, gap: MARGIN * unit }}>
          {sections.map(({ heading, lines }, index) => (
            <Text key={index} allowFontScaling={false} style={type}>
              {heading ? (
                <Text allowFontScaling={false} style={[type, styles.heading]}>{`${heading}\n`}</Text>
              ) : null}
              {lines.filter(Boolean).join('\n')}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', bottom: 0, left: -4 * PICTURE.width * STILL_PIXELS_PER_POINT },
  poster: { backgroundColor: palette.white },
  heading: { fontFamily: fonts.bold },
});
