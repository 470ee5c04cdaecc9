import { latLonSchema } from '@domain/geo';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/shared/components/Page';
import type { ScreenProps } from '@/shared/navigation/routes';

import { WaypointForm } from '../components/WaypointForm';
import { WaypointLimit } from '../components/WaypointLimit';
import { useWaypointChange } from '../hooks/useWaypointChange';
import type { WaypointValues } from '../hooks/useWaypointForm';
import { useWaypoints } from '../hooks/useWaypoints';
import { waypointBook } from '../service';

export function NewWaypointScreen({ route }: ScreenProps<'NewWaypoint'>): ReactElement {
  const { t } = useTranslation();
  const { full } = useWaypoints();
  const save = useWaypointChange((accountId, { name, position }: WaypointValues) =>
    waypointBook.add(accountId, name, position),
  );
  // The last place may go while the form is open, and what was typed must stay.
  const [hadRoom, setHadRoom] = useState(false);
  if (full === false && !hadRoom) setHadRoom(true);
  if (full && !hadRoom) {
    return (
      <Page title={t('waypoints.new')}>
        <WaypointLimit />
      </Page>
    );
  }
  return (
    <WaypointForm
      title={t('waypoints.new')}
      position={latLonSchema.safeParse(route.params).data}
      save={save}
    />
  );
}
