import { idSchema } from '@domain/wire';

import { deskActions, useDesk } from './hooks/useDesk';

/** `/console?incident=ID` opens an incident, so that a reload keeps it and a colleague can be sent to it. */
export function keepIncidentInAddress(): void {
  const { pathname, search } = window.location;
  const linked = idSchema.safeParse(new URLSearchParams(search).get('incident')?.toLowerCase());
  if (linked.success) deskActions.showIncident(linked.data);
  useDesk.subscribe(({ incidentId }, before) => {
    if (incidentId === before.incidentId) return;
    window.history.replaceState(null, '', incidentId ? `${pathname}?incident=${incidentId}` : pathname);
  });
}
