import { shareDrift, storeDrift } from '../../support/shares';

/** The rescue team's drift goes to the vessel, and through their links to a contact, a pending one and one who leaves. */
export async function prepare({ owner, operator, vessel, links, sos }) {
  const shared = await storeDrift(operator, { alert_id: sos.id });
  const recipients = [vessel, ...Object.values(links).map((id) => ({ id }))];
  const [share] = await shareDrift(operator, shared, recipients, 'For the searchers');
  await shareDrift(operator, shared, [vessel], 'For the vessel alone');
  return { shared, share, own: await storeDrift(owner) };
}

const OPERATOR = ['operator'];
const toVessel = ({ shared, vessel }) => ({ drift_id: shared.id, recipient_ids: [vessel.id] });
const theShared = ({ shared }) => ({ drift_id: shared.id });
const theIncident = ({ sos }) => ({ alert_id: sos.id });

export const tables = {
  drift_shares: { row: ({ share }) => ({ notice_id: share.id }), readBy: [] },
};

export const rpcs = {
  list_drifts: [
    { shows: ({ shared }) => shared.id, allowed: ['active', 'vessel', 'operator'] },
    { shows: ({ own }) => own.id, allowed: ['owner'] },
  ],
  load_drift: [
    { args: theShared, allowed: ['active', 'vessel', 'operator'] },
    { args: theShared, shows: () => 'For the vessel alone', allowed: ['vessel'] },
    { args: ({ own }) => ({ drift_id: own.id }), allowed: ['owner'] },
  ],
  rescue_drifts: [
    { args: theIncident, allowed: OPERATOR },
    { shows: ({ own }) => own.id, allowed: [] },
  ],
  offered_recipients: { args: theIncident, allowed: OPERATOR },
  find_recipients: { args: ({ owner }) => ({ search: owner.email }), allowed: OPERATOR },
  drift_deliveries: { args: theShared, allowed: OPERATOR },
  share_drift: [
    { args: toVessel, allowed: OPERATOR },
    { args: ({ own, vessel }) => ({ drift_id: own.id, recipient_ids: [vessel.id] }), allowed: [] },
  ],
  resend_drift: { args: ({ share }) => ({ share_id: share.id }), allowed: OPERATOR },
};

export const functions = {
  'POST drift-share': [
    { body: toVessel, allowed: OPERATOR },
    { body: ({ share }) => ({ resend: share.id }), allowed: OPERATOR },
  ],
};
