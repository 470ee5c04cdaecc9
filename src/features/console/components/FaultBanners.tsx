import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { palette, space, tones, touch } from '@/shared/theme';
import { useSessionStore } from '@/store/useSessionStore';

import type { Alarm } from '../hooks/useAlarm';
import { useQueue } from '../hooks/useQueue';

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
  fault: keyof typeof FAULT_TONES;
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
export function FaultBanners({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lapsed = useSessionStore(({ status }) => status === 'lapsed');
  const { data, isError, refetch } = useQueue();
  const health = data?.health;
  return (
    <>
      {lapsed && (
        <Banner
          fault="lapsed"
          action={{ label: t('desk.signInAgain'), onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      {isError && !lapsed && (
        <Banner fault="polling" action={{ label: t('common.retry'), onPress: () => void refetch() }} />
      )}
      {alarm.blocked && (
        <Banner fault="sound" action={{ label: t('desk.allowSound'), onPress: alarm.test }} />
      )}
      {health && !health.sweep_running && <Banner fault="sweep" />}
      {(['push', 'mail'] as const).map((sender) => {
        const state = health?.[sender];
        return (
          (state === 'unset' || state === 'failing') && <Banner key={sender} fault={`${sender}_${state}`} />
        );
      })}
    </>
  );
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
