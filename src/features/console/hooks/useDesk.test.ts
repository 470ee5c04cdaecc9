import { deskActions, useDesk } from './useDesk';

beforeEach(() => deskActions.showNothing());

test('leaving a drift that belongs to no incident returns to the incident last opened', () => {
  deskActions.showIncident('incident-id');
  deskActions.startDrift(null);
  deskActions.leaveDrift();
  expect(useDesk.getState()).toMatchObject({ panel: 'incident', incidentId: 'incident-id' });
});

test('leaving a drift closes the panel if no incident was open', () => {
  deskActions.startDrift(null);
  deskActions.leaveDrift();
  expect(useDesk.getState()).toMatchObject({ panel: null, incidentId: null });
});
