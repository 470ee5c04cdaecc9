import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useProfile } from '@/features/account';
import { SosButton } from '@/features/sos';
import { PAGE_WIDTH, palette, radius, space, touch } from '@/shared/theme';

import { DisclaimerStep } from '../components/DisclaimerStep';
import { PermissionStep } from '../components/PermissionStep';
import { TrialStep } from '../components/TrialStep';
import { useOnboarding } from '../hooks/useOnboarding';
import { useSteps } from '../hooks/useSteps';

interface Props {
  /** The way back to each open alert. */
  banners: ReactNode;
}

export function WelcomeScreen({ banners }: Props): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const profile = useProfile().data;
  const { finish } = useOnboarding();
  const steps = useSteps();
  const [index, setIndex] = useState(0);
  const step = steps?.[index];
  const next = (): void => setIndex(index + 1);
  // With no signal, the account may well have accepted on another phone.
  const yetToAccept = step === 'disclaimer' && profile?.disclaimer_accepted_at === null;

  const finished = steps !== undefined && step === undefined;
  useEffect(() => {
    if (finished) finish();
  }, [finished, finish]);

  return (
    <View style={styles.ground}>
      {focused && <StatusBar style="light" />}
      <SafeAreaView style={styles.column}>
        <View style={styles.head}>
          <View style={styles.progress}>
            {steps?.map((name, position) => (
              <View key={name} style={[styles.segment, position <= index && styles.reached]} />
            ))}
          </View>
          {!yetToAccept && <SosButton small />}
        </View>
        {step === undefined && (
          <ActivityIndicator
            testID="launching"
            aria-label={t('common.loading')}
            color={palette.white}
            style={styles.column}
          />
        )}
        {step === 'disclaimer' && <DisclaimerStep onDone={next} />}
        {(step === 'location' || step === 'notifications') && (
          <PermissionStep key={step} permission={step} onDone={next} />
        )}
        {step === 'trial' && <TrialStep onDone={next} />}
        {banners}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.ink },
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  head: {
    height: touch.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginTop: space.sm,
    paddingHorizontal: space.xl,
  },
  progress: { flex: 1, flexDirection: 'row', gap: space.sm },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: palette.muted },
  reached: { backgroundColor: palette.cyan },
});
