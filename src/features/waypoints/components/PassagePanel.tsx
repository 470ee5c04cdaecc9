import type { Waypoint } from '@domain/waypoint';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import type { DeviceFix } from '@/shared/device/fix';
import { floatingShadow, PAGE_WIDTH, palette, space, touch } from '@/shared/theme';

import { useDestinationChange } from '../hooks/useDestination';
import { PassageFacts } from './PassageFacts';

interface Props {
  destination: Waypoint;
  own: DeviceFix | null;
  /** Leaves room for a sea layer's card. */
  compact: boolean;
}

/** The card on the Map while navigating to a waypoint. */
export function PassagePanel({ destination, own, compact }: Props): ReactElement {
  const { t } = useTranslation();
  const change = useDestinationChange();
  return (
    <Card style={[styles.panel, compact && styles.compact]}>
      {!compact && (
        <Text variant="strong" role="heading" style={styles.name}>
          {destination.name}
        </Text>
      )}
      <PassageFacts place={destination} own={own} compact={compact} />
      <Problem error={change.error} />
      <View style={styles.corner}>
        <IconButton icon={X} label={t('waypoints.passage.stop')} onPress={() => change.mutate(null)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    padding: space.md,
    backgroundColor: palette.white,
    ...floatingShadow,
  },
  // Stacked on a sea layer's card, the panel reaches the Map's button column on a small screen.
  compact: { width: 'auto', alignSelf: 'stretch', marginRight: touch.regular + space.sm },
  name: { paddingRight: space.xxl },
  corner: { position: 'absolute', top: 0, right: 0 },
});
