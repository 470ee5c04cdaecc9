import { METRES_PER_NM } from '@domain/geo';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';
import { openLocationSettings } from '@/shared/device/phone-settings';
import { useWording } from '@/shared/i18n/useWording';
import { useLocationAccess } from '@/store/usePositionStore';
import type { OwnTrip } from '@/store/useTripStore';

import { useTripStatus } from '../hooks/useTripStatus';
import { BrowserNotice } from './BrowserNotice';
import { ReturnTime } from './ReturnTime';

export function TripSheet({ trip, onClose }: { trip: OwnTrip; onClose: () => void }): ReactElement {
  const { t, format } = useWording();
  const { underWay, upload, worries } = useTripStatus(trip);
  const access = useLocationAccess();
  const toSettings = { label: t('common.openPhoneSettings'), onPress: () => openLocationSettings(access) };
  return (
    <Sheet title={t('trip.sheet.title')} onClose={onClose}>
      {worries.map((worry) => (
        <Notice
          key={worry}
          title={t(`trip.worries.${worry}.title`)}
          message={t(`trip.worries.${worry}.message`)}
          action={worry === 'location' ? toSettings : undefined}
        />
      ))}
      <ReturnTime returnAt={trip.returnAt} />
      <RowGroup>
        <Row
          icon={Route}
          title={t('trip.sheet.sailed', {
            distance: format.miles(trip.distanceM / METRES_PER_NM),
            duration: underWay,
          })}
          detail={format.line(
            t('trip.sheet.since', { time: format.when(trip.startedAt) }),
            t('trip.sheet.every', { interval: format.duration(trip.intervalS * 1000) }),
            trip.aboard !== null && t('trip.sheet.aboard', { count: trip.aboard }),
          )}
        />
        <Row icon={CloudUpload} title={upload} detail={t('trip.sheet.saved')} />
      </RowGroup>
      <BrowserNotice />
    </Sheet>
  );
}
