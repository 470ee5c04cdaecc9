import CircleUser from 'lucide-react-native/icons/circle-user';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette, space } from '@/shared/theme';

import type { Alarm } from '../hooks/useAlarm';
import { useQueue, useServerNow } from '../hooks/useQueue';
import { useSeaCoverage } from '../hooks/useSeaCoverage';
import { AccountDialog } from './AccountDialog';

function Vitals(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const queue = useQueue().data;
  const sea = useSeaCoverage();
  const age = (at: string): string => format.age(now - Date.parse(at));
  const sweptAt = queue?.health.sweep_at;
  const coveredUntil = sea && Date.parse(sea.until) > now ? sea.until : null;

  return (
    <View style={styles.vitals}>
      <Text variant="caption" color={palette.mist} style={styles.figures}>
        {format.line(
          queue && t('desk.vitals.queue', { age: age(queue.server_time) }),
          sweptAt && t('desk.vitals.sweep', { age: age(sweptAt) }),
          coveredUntil && t('desk.vitals.sea', { time: format.when(coveredUntil) }),
        )}
      </Text>
      {sea !== undefined && !coveredUntil && (
        <Badge
          solid
          tone="warning"
          label={sea ? t('desk.vitals.seaEnded', { time: format.when(sea.until) }) : t('desk.vitals.noSea')}
        />
      )}
      {sea?.demo && <Badge solid tone="warning" label={t('desk.vitals.demo')} />}
    </View>
  );
}

interface Props {
  alarm: Alarm;
  /** The vitals take a line of their own. */
  compact: boolean;
}

export function DeskHeader({ alarm, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [accountOpen, setAccountOpen] = useState(false);
  return (
    <View role="banner" style={[styles.header, compact && styles.compact]}>
      <View style={styles.line}>
        <LifeBuoy size={26} color={palette.cyan} />
        <Text variant="heading" role="heading" color={palette.white} style={styles.name}>
          {format.line(t('common.appName'), t('desk.title'))}
        </Text>
        {!compact && <Vitals />}
        <IconButton
          icon={alarm.blocked ? VolumeX : Volume2}
          color={alarm.blocked || alarm.sounding ? palette.amber : palette.white}
          label={t('desk.testAlarm')}
          onPress={alarm.test}
        />
        <IconButton
          icon={CircleUser}
          color={palette.white}
          label={t('desk.account.title')}
          onPress={() => setAccountOpen(true)}
        />
      </View>
      {compact && <Vitals />}
      {accountOpen && <AccountDialog onClose={() => setAccountOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: space.sm, backgroundColor: palette.navy },
  compact: { paddingBottom: space.sm },
  line: { minHeight: 60, flexDirection: 'row', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1, marginHorizontal: space.md },
  vitals: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  figures: { fontSize: 13, fontVariant: ['tabular-nums'] },
});
