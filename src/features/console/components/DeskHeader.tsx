import CircleUser from 'lucide-react-native/icons/circle-user';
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

import { useQueue, useServerNow } from '../hooks/useQueue';
import { useSeaCoverage } from '../hooks/useSeaCoverage';
import type { Watch } from '../hooks/useWatch';
import { AccountDialog } from './AccountDialog';
import { DeskBar } from './DeskBar';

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
  watch: Watch;
  /** The vitals take a line of their own. */
  compact: boolean;
}

export function DeskHeader({ watch, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const [accountOpen, setAccountOpen] = useState(false);
  const blocked = watch.faults.includes('sound');
  return (
    <DeskBar below={compact && <Vitals />}>
      {!compact && <Vitals />}
      <IconButton
        icon={blocked ? VolumeX : Volume2}
        color={blocked || watch.sounding ? palette.amber : palette.white}
        label={t('desk.testAlarm')}
        onPress={watch.testAlarm}
      />
      <IconButton
        icon={CircleUser}
        color={palette.white}
        label={t('desk.account.title')}
        onPress={() => setAccountOpen(true)}
      />
      {accountOpen && <AccountDialog onClose={() => setAccountOpen(false)} />}
    </DeskBar>
  );
}

const styles = StyleSheet.create({
  vitals: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  figures: { fontSize: 13, fontVariant: ['tabular-nums'] },
});
