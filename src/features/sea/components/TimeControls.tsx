import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEntitlement } from '@/features/account';
import { IconButton } from '@/shared/components/IconButton';
import { Sheet } from '@/shared/components/Sheet';
import { StepSlider } from '@/shared/components/StepSlider';
import { UpgradePrompt } from '@/shared/components/UpgradePrompt';
import { palette, radius, space } from '@/shared/theme';

import type { Timeline } from '../hooks/useTimeline';
import { useTimeNames } from '../hooks/useTimeNames';

export function TimeControls({ times, step, goTo, playing, togglePlay }: Timeline): ReactElement {
  const { t } = useTranslation();
  const names = useTimeNames();
  const { plan, known } = useEntitlement();
  const [prompting, setPrompting] = useState(false);
  return (
    <View style={styles.controls}>
      <View style={styles.play}>
        <IconButton
          icon={playing ? Pause : Play}
          label={t(playing ? 'sea.pause' : 'sea.play')}
          color={palette.white}
          onPress={togglePlay}
        />
      </View>
      <StepSlider
        label={t('sea.time')}
        value={step}
        valueText={names.moment(times[step])}
        maximumValue={times.length - 1}
        onValueChange={goTo}
      />
      {known && plan !== 'pro_plus' && (
        <>
          <IconButton icon={Lock} label={t('sea.moreDays')} onPress={() => setPrompting(true)} />
          {prompting && (
            <Sheet title={t('sea.moreDays')} onClose={() => setPrompting(false)}>
              <UpgradePrompt message={t(`sea.upgrade.${plan}`)} />
            </Sheet>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  play: { marginRight: space.sm, borderRadius: radius.pill, backgroundColor: palette.navy },
});
