import type { ReceivedAlert } from '@domain/inbox';
import type { Watched } from '@domain/watch';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServerNow } from '@/features/inbox';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useWording } from '@/shared/i18n/useWording';
import { palette, space } from '@/shared/theme';

import { StateBadges } from './StateBadges';

export function MarinerCard({ mariner, trip, sos }: Watched & { sos?: ReceivedAlert }): ReactElement {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const now = useServerNow();
  const underWay = trip?.ended_at === null ? trip : null;
  const latest = sos ?? underWay;

  function open(): void {
    if (sos && !underWay) navigation.navigate('IncomingAlert', { id: sos.id });
    else if (trip) navigation.navigate('Track', { id: trip.id });
  }

  return (
    <Card onPress={sos || trip ? open : undefined} style={styles.card}>
      <View style={styles.words}>
        <View>
          <Text variant="heading">{mariner.name}</Text>
          {mariner.vessel_name ? <Text variant="caption">{mariner.vessel_name}</Text> : null}
        </View>
        <StateBadges trip={trip} sos={Boolean(sos)} />
        {latest && (
          <Text variant="caption" color={palette.ink}>
            {latest.fix
              ? format.line(
                  t('family.positionAge', { age: format.age(now - Date.parse(latest.fix.at)) }),
                  format.battery(latest.battery_pct),
                )
              : t('common.noPosition')}
          </Text>
        )}
      </View>
      {(sos || trip) && <ChevronRight size={20} color={palette.muted} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.sm },
});
