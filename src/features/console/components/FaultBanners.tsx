import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { palette, space, tones, touch } from '@/shared/theme';

import { useQueue } from '../hooks/useQueue';
import type { Fault, Watch } from '../hooks/useWatch';

/** Red where an SOS could go unnoticed at this desk. */
const FAULT_TONES = {
  lapsed: tones.danger,
  polling: tones.danger,
  sound: tones.danger,
  sweep: tones.warning,
  push_unset: tones.warning,
  push_failing: tones.warning,
  mail_unset: tones.warning,
  mail_failing: tones.warning,
};

interface BannerProps {
  fault: Fault;
  action?: { label: string; onPress: () => void };
}

function Banner({ fault, action }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { solid, onSolid } = FAULT_TONES[fault];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: solid }]}>
      <TriangleAlert size={22} color={onSolid} />
      <Text color={onSolid} style={styles.words}>
        <Text variant="heading" color={onSolid}>
          {t(`desk.faults.${fault}.title`)}
        </Text>{' '}
        {t(`desk.faults.${fault}.message`)}
      </Text>
      {action && <Button variant="light" style={styles.action} {...action} />}
    </View>
  );
}

/** Everything that is wrong with the watch itself. None of it can be put away. */
export function FaultBanners({ watch }: { watch: Watch }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refetch } = useQueue();
  const remedies: Partial<Record<Fault, BannerProps['action']>> = {
    lapsed: { label: t('desk.signInAgain'), onPress: () => navigation.navigate('SignIn') },
    polling: { label: t('common.retry'), onPress: () => void refetch() },
    sound: { label: t('desk.allowSound'), onPress: watch.testAlarm },
  };
  return watch.faults.map((fault) => <Banner key={fault} fault={fault} action={remedies[fault]} />);
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.sm,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.white,
  },
  words: { flex: 1, minWidth: 240 },
  action: { minHeight: touch.regular, paddingHorizontal: space.lg },
});
