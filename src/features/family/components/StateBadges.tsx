import type { Watched } from '@domain/watch';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { useWording } from '@/shared/i18n/useWording';
import { space } from '@/shared/theme';

import { tripBadges } from '../badges';

export function StateBadges({ trip, sos }: Pick<Watched, 'trip'> & { sos?: boolean }): ReactElement {
  const wording = useWording();
  // "Trip ended" beside an SOS would be read as "safe".
  const badges = tripBadges(wording, trip).filter(({ tone }) => !sos || tone === 'warning');
  return (
    <View style={styles.badges}>
      {sos && <Badge solid tone="danger" icon={Siren} label={wording.t('family.state.sos')} />}
      {badges.map((badge) => (
        <Badge key={badge.label} solid={badge.tone !== 'neutral'} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
