import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsentEntry } from '@/shared/logbook/AbsentEntry';
import type { ScreenProps } from '@/shared/navigation/routes';

import { WaypointForm } from '../components/WaypointForm';
import { useWaypointChange } from '../hooks/useWaypointChange';
import type { WaypointValues } from '../hooks/useWaypointForm';
import { useWaypoints } from '../hooks/useWaypoints';
import { waypointBook } from '../service';
import type { KeptWaypoint } from '../service/waypoint-book';

function Editor({ waypoint }: { waypoint: KeptWaypoint }): ReactElement {
  const { t } = useTranslation();
  // Another phone's change may arrive while the form is open, and is no change of this user's.
  const [opened] = useState(waypoint);
  const save = useWaypointChange((accountId, { name, position }: WaypointValues) =>
    waypointBook.edit(accountId, waypoint, {
      ...(name !== opened.name && { name }),
      ...((position.lat !== opened.lat || position.lon !== opened.lon) && { position }),
    }),
  );
  return <WaypointForm title={t('waypoints.edit')} name={opened.name} position={opened} save={save} />;
}

export function EditWaypointScreen({ route }: ScreenProps<'EditWaypoint'>): ReactElement {
  const { waypoints, error } = useWaypoints();
  const waypoint = waypoints?.find(({ id }) => id === route.params.id);
  return waypoint ? <Editor waypoint={waypoint} /> : <AbsentEntry loading={!waypoints} error={error} />;
}
