import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PAGE_WIDTH, palette, radius, space } from '@/shared/theme';

import { DisclaimerStep } from '../components/DisclaimerStep';
import { PermissionStep } from '../components/PermissionStep';
import { TrialStep } from '../components/TrialStep';
import { useOnboarding } from '../hooks/useOnboarding';
import { useSteps } from '../hooks/useSteps';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { finish } = useOnboarding();
  const steps = useSteps();
  const [index, setIndex] = useState(0);
  const step = steps?.[index];
  const next = (): void => setIndex(index + 1);

  const finished = steps !== undefined && step === undefined;
  useEffect(() => {
    if (finished) finish();
  }, [finished, finish]);

  return (
    <View style={styles.ground}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.column}>
        <View style={styles.progress}>
          {steps?.map((name, position) => (
            <View key={name} style={[styles.segment, position <= index && styles.reached]} />
          ))}
        </View>
        {step === undefined && (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.white} style={styles.column} />
        )}
        {step === 'disclaimer' && <DisclaimerStep onDone={next} />}
        {(step === 'location' || step === 'notifications') && (
          <PermissionStep key={step} permission={step} onDone={next} />
        )}
        {step === 'trial' && <TrialStep onDone={next} />}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.ink },
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  progress: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.xl },
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: palette.muted },
  reached: { backgroundColor: palette.cyan },
});
