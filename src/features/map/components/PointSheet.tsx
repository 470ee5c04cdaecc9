import type { LatLon } from '@domain/geo';
import { formatPosition } from '@domain/notation';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '@/features/account';
import { PointData } from '@/features/sea';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';

interface Props {
  position: LatLon;
  onClose: () => void;
}

export function PointSheet({ position, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { limits, known } = useEntitlement();
  return (
    <Sheet title={formatPosition(position)} onClose={onClose}>
      <Button
        variant="secondary"
        icon={known && limits.waypoints === 0 ? Lock : MapPinPlus}
        label={t('waypoints.addHere')}
        onPress={() => {
          onClose();
          navigation.navigate('NewWaypoint', position);
        }}
      />
      <PointData position={position}>
        <Button
          icon={known && limits.drifts_per_day === 0 ? Lock : Waves}
          label={t('sea.point.drift')}
          onPress={() => navigation.navigate('NewDrift', position)}
        />
      </PointData>
    </Sheet>
  );
}
