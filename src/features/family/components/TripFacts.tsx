import type { Voyage } from '@domain/watch';
import Clock from 'lucide-react-native/icons/clock';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';

import { Row } from '@/shared/components/Row';
import { RowGroup } from '@/shared/components/RowGroup';
import { useWording } from '@/shared/i18n/useWording';

export function TripFacts({ mariner: { vessel_name: vessel }, trip }: Voyage): ReactElement {
  const { t, format } = useWording();
  const { started_at, ended_at, expected_return_at: due, aboard } = trip;
  const plan = due ? t('family.due', { time: format.when(due) }) : t('family.noReturnTime');
  return (
    <RowGroup>
      <Row
        icon={Clock}
        title={t('family.started', { time: format.when(started_at) })}
        detail={
          ended_at
            ? t('family.lasted', { duration: format.duration(Date.parse(ended_at) - Date.parse(started_at)) })
            : plan
        }
      />
      {(vessel !== null || aboard !== null) && (
        <Row
          icon={Ship}
          title={vessel ?? t('inbox.unnamedVessel')}
          detail={aboard === null ? undefined : t('inbox.aboard', { number: aboard })}
        />
      )}
    </RowGroup>
  );
}
