import { useMutation } from '@tanstack/react-query';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { HoldButton } from '@/shared/components/HoldButton';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import { clock } from '@/shared/device/clock';
import { floatingShadow, palette, radius, space } from '@/shared/theme';
import type { OwnTrip } from '@/store/useTripStore';

import { useTripStatus } from '../hooks/useTripStatus';
import { trips } from '../service';
import { TripSheet } from './TripSheet';

const HINT_MS = 4000;

export function TripBanner({ trip }: { trip: OwnTrip }): ReactElement {
  const { t } = useTranslation();
  const { underWay, upload, behind, worries } = useTripStatus(trip);
  const end = useMutation({ mutationFn: trips.end });
  const [opened, setOpened] = useState(false);
  const [hinting, setHinting] = useState(false);
  useEffect(() => (hinting ? clock.after(HINT_MS, () => setHinting(false)) : undefined), [hinting]);

  const worry = worries.at(0);
  const warning = hinting ? t('trip.stop.hint') : worry && t(`trip.worries.${worry}.title`);
  return (
    <>
      <View style={styles.banner}>
        <Pressable
          role="button"
          accessibilityHint={t('trip.details')}
          onPress={() => setOpened(true)}
          style={({ pressed }) => [styles.words, pressed && styles.pressed]}
        >
          <View style={styles.heading}>
            {worry || behind ? (
              <TriangleAlert size={16} color={palette.amber} />
            ) : (
              <Navigation size={16} color={palette.cyan} />
            )}
            <Text variant="label" color={palette.white} style={styles.title}>
              {t('trip.tracking', { duration: underWay })}
            </Text>
          </View>
          <Text variant="label" color={behind ? palette.amber : palette.mist}>
            {upload}
          </Text>
          {(warning || Platform.OS === 'web') && (
            <Text variant="label" color={warning ? palette.amber : palette.mist}>
              {warning ?? t('trip.browser.title')}
            </Text>
          )}
        </Pressable>
        <HoldButton
          compact
          label={t('trip.stop.short')}
          confirm={{
            title: t('trip.stop.question'),
            message: t('trip.stop.consequence'),
            label: t('trip.stop.confirm'),
          }}
          onHeld={end.mutate}
          onTap={() => setHinting(true)}
          style={styles.stop}
        />
      </View>
      <Problem error={end.error} />
      {opened && <TripSheet trip={trip} onClose={() => setOpened(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: palette.navy,
    ...floatingShadow,
  },
  words: { flex: 1, justifyContent: 'center', paddingLeft: space.md, paddingVertical: space.sm },
  pressed: { opacity: 0.7 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
  stop: { alignSelf: 'flex-start', margin: space.sm, marginLeft: space.xs, paddingHorizontal: space.sm },
});
