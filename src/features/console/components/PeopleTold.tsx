import { formatPhone } from '@domain/call-advice';
import type { IncidentDetail, ToldVessel } from '@domain/console';
import { distanceNm, trueBearing } from '@domain/geo';
import { formatBearing } from '@domain/notation';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { useFormat } from '@/shared/i18n/useFormat';
import { palette } from '@/shared/theme';

import { useServerNow } from '../hooks/useQueue';
import { sortVesselsByDistance } from '../service/sort-vessels';
import { ExpandableRowGroup } from './ExpandableRowGroup';
import { ToldRow } from './ToldRow';

const UNTOLD = { icon: BellOff, iconColor: palette.muted };

export function PeopleTold({ detail }: { detail: IncidentDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const { contacts, fix: scene } = detail;
  const vessels = sortVesselsByDistance(detail);

  function whereabouts({ fix }: ToldVessel): string | null {
    if (!fix || !scene) return null;
    return format.line(
      t('incident.fromScene', {
        distance: format.miles(distanceNm(scene, fix)),
        bearing: formatBearing(trueBearing(scene, fix)),
      }),
      format.age(now - Date.parse(fix.at)),
    );
  }

  return (
    <>
      {detail.kind === 'sos' && (
        <RowGroup title={t('incident.contacts')}>
          {contacts.length === 0 && <Row title={t('incident.noContacts')} {...UNTOLD} />}
          {contacts.map(({ link_id, name, email, phone, delivery }) => {
            const reach =
              name === null ? t('incident.noAccount') : format.line(phone && formatPhone(phone), email);
            return delivery ? (
              <ToldRow key={link_id} title={name ?? email} delivery={delivery} lines={[reach]} />
            ) : (
              <Row
                key={link_id}
                title={name ?? email}
                detail={`${t('incident.notTold')}\n${reach}`}
                {...UNTOLD}
              />
            );
          })}
        </RowGroup>
      )}
      {vessels.length === 0 ? (
        <RowGroup title={t('incident.vessels')}>
          <Row title={t('incident.noVessels')} {...UNTOLD} />
        </RowGroup>
      ) : (
        <ExpandableRowGroup title={t('incident.vessels')}>
          {vessels.map((vessel) => (
            <ToldRow
              key={vessel.user_id}
              title={format.line(vessel.vessel_name, vessel.name)}
              delivery={vessel.delivery}
              lines={[whereabouts(vessel), vessel.phone && formatPhone(vessel.phone)]}
            />
          ))}
        </ExpandableRowGroup>
      )}
    </>
  );
}
