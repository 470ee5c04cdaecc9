import { formatPosition } from '@domain/notation';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

import type { KeptWaypoint } from '../service/waypoint-book';
import { UnsentBadge } from './UnsentBadge';

export function WaypointCard({ waypoint }: { waypoint: KeptWaypoint }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Waypoint', { id: waypoint.id })}>
      <UnsentBadge unsent={waypoint.unsent} />
      <Text variant="heading">{waypoint.name}</Text>
      <Text variant="caption">{formatPosition(waypoint)}</Text>
    </Card>
  );
}
