import type { AlertStatus } from '@domain/alert-status';
import { LIMITS, NEARBY_RANGE_NM } from '@domain/limits';
import Ship from 'lucide-react-native/icons/ship';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { useWording } from '@/shared/i18n/useWording';
import { palette } from '@/shared/theme';

import { ToldContactRow } from './ToldContactRow';

export function WhoWasTold({ status }: { status: AlertStatus }): ReactElement | null {
  const { t, format } = useWording();
  const { kind, contacts, vessels, limited, ending } = status;
  if (ending && contacts.length === 0) return null;

  function vesselsDetail(): string {
    if (limited) return t('sos.told.limited', { limit: LIMITS.broadcastSosPerHour });
    if (vessels.told === 0) return t('sos.told.noVessels', { range: NEARBY_RANGE_NM });
    return format.line(
      vessels.sent > 0 && t('sos.told.sent', { number: vessels.sent }),
      vessels.sent > 0 &&
        (vessels.opened > 0 ? t('sos.told.opened', { number: vessels.opened }) : t('sos.told.unopened')),
      vessels.told > vessels.sent && t('sos.told.unsent', { number: vessels.told - vessels.sent }),
    );
  }

  return (
    <RowGroup title={ending ? t('sos.told.ofTheEnd') : undefined}>
      {contacts.map((contact) => (
        <ToldContactRow key={contact.link_id} contact={contact} />
      ))}
      {kind === 'sos' && contacts.length === 0 && (
        <Row
          icon={Users}
          iconColor={palette.muted}
          title={t('sos.told.family')}
          detail={t('sos.told.noContacts')}
        />
      )}
      {!ending && (
        <Row
          icon={Ship}
          iconColor={vessels.opened > 0 ? palette.green : palette.muted}
          title={t('sos.told.vessels')}
          detail={vesselsDetail()}
        />
      )}
    </RowGroup>
  );
}
