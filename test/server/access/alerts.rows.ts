import { sql } from '../../../dev/stack';
import { alertRequest, raise } from '../../support/alerts';
import { EVERYONE, SIGNED_IN } from './cast';

export async function prepare({ owner, active, sos }) {
  const [notice] = await sql(`select id from notices where alert_id = $1 and user_id = $2`, [
    sos.id,
    active.id,
  ]);
  return { notice, drill: await raise(owner, { kind: 'test' }) };
}

/** Two rows: who gets through to the SOS, and who to the test. */
const perKind = (row, sos, drill) => [row('sos', sos), row('drill', drill)];
const byId = (alert, allowed) => ({ args: (cast) => ({ alert_id: cast[alert].id }), allowed });
const inList = (alert, allowed) => ({ shows: (cast) => cast[alert].id, allowed });
const byColumn = (column) => (alert, readBy) => ({ row: (cast) => ({ [column]: cast[alert].id }), readBy });
const serverOnly = (args) => ({ args: () => args, allowed: [] });

export const tables = {
  alerts: perKind(byColumn('id'), ['owner', 'operator'], ['owner']),
  alert_events: perKind(byColumn('alert_id'), ['owner', 'operator'], ['owner']),
  notices: { row: ({ notice }) => notice, readBy: [] },
  deliveries: { row: ({ notice }) => ({ notice_id: notice.id }), readBy: [] },
};

// They run in this order, which takes the SOS through its states.
export const rpcs = {
  accept_alert: { args: ({ sos }) => ({ request: sos }), allowed: ['owner'] },
  alert_status: perKind(byId, ['owner'], ['owner']),
  inbox: perKind(inList, ['active', 'vessel'], ['active']),
  received_alert: perKind(byId, ['active', 'vessel'], ['active']),
  open_alert: perKind(byId, ['active', 'vessel'], ['active']),
  open_notice: { args: ({ notice }) => ({ notice_id: notice.id }), allowed: ['active'] },

  console_queue: perKind(inList, ['operator'], []),
  incident_detail: perKind(byId, ['operator'], []),
  acknowledge_incident: perKind(byId, ['operator'], []),
  close_incident: [
    { args: ({ sos }) => ({ alert_id: sos.id, reason: 'rescued' }), allowed: ['operator'] },
    { args: ({ drill }) => ({ alert_id: drill.id, reason: 'rescued' }), allowed: [] },
  ],
  dismiss_incident: perKind(byId, ['operator'], []),
  console_history: perKind(inList, ['operator'], []),
  reopen_incident: perKind(byId, ['operator'], []),

  claim_deliveries: serverOnly({ channel: 'mail', batch: 1 }),
  record_deliveries: serverOnly({ channel: 'mail', results: [] }),
  list_sweep_steps: serverOnly({}),
  run_sweep_step: serverOnly({ step: 'private.sweep_repeats' }),
  record_sweep: serverOnly({ push_set: true, mail_set: true }),
};

export const functions = {
  'GET alerts': { allowed: EVERYONE },
  'POST alerts': [
    { body: () => alertRequest({ kind: 'test' }), allowed: SIGNED_IN },
    { body: ({ sos }) => ({ ...sos, state: 'cancelled' }), allowed: ['owner'] },
  ],
  'POST sweep': { allowed: [] },
};
