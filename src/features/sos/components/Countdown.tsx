import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { SosClearance } from '@/shared/components/SosClearance';
import { Text } from '@/shared/components/Text';
import { haptics } from '@/shared/device/haptics';
import { useNow } from '@/shared/hooks/useNow';
import { PAGE_WIDTH, palette, space } from '@/shared/theme';
import { COUNTDOWN_MS } from '@/store/useSosStore';

import { useNoGoingBack } from '../hooks/useNoGoingBack';
import { sos } from '../service';
import { CountdownRing } from './CountdownRing';
import { SosButton } from './SosButton';

interface Props {
  kind: 'sos' | 'test';
  deadline: number;
}

/** Only shows the time that is left. The service sends at the deadline, whether or not this is drawn. */
export function Countdown({ kind, deadline }: Props): ReactElement {
  const { t } = useTranslation();
  const left = Math.min(COUNTDOWN_MS, Math.max(0, deadline - useNow(100)));
  const seconds = Math.ceil(left / 1000);
  const colour = kind === 'sos' ? palette.red : palette.blue;
  const lettering = { style: styles.letters, maxFontSizeMultiplier: 1.5 };
  useNoGoingBack();
  useEffect(() => haptics.tick(), [seconds]);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.page, { backgroundColor: colour }]}>
      <StatusBar style="light" />
      {kind === 'test' && (
        <View style={styles.tag}>
          <View style={styles.page}>
            <Badge tone="info" label={t('testSos.tag')} />
          </View>
          <SosButton small />
        </View>
      )}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Text variant="title" color={palette.white} centred>
          {t(`sos.countdown.${kind}`)}
        </Text>
        <View style={styles.breath} />
        <CountdownRing seconds={seconds} share={left / COUNTDOWN_MS} />
        <View style={styles.breath} />
        <Button
          large
          variant="light"
          color={colour}
          label={t('sos.countdown.sendNow')}
          onPress={sos.sendNow}
          style={styles.send}
          lettering={lettering}
        />
        <View style={styles.breath} />
        <Button
          large
          variant="lightOutline"
          label={t('common.cancel')}
          onPress={sos.cancelCountdown}
          lettering={lettering}
        />
      </ScrollView>
      <SosClearance onColour text={t(`sos.countdown.${kind}Note`)} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingTop: space.xs,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: space.sm,
  },
  breath: { flexGrow: 1, minHeight: space.md, maxHeight: 40 },
  letters: { fontSize: 22, lineHeight: 28 },
  send: { minHeight: 80 },
});
