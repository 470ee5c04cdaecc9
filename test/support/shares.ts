import { randomUUID } from 'node:crypto';

import { driftSharesSchema } from '@domain/drift-share';

import { callFunction, serviceClient, sql, until } from '../../dev/stack';
import { sampleDrift } from './sample-drift';

/** Stores a run without sea data. `start_at` defaults to now, since `store_drift` checks the plan's window. */
export async function storeDrift(owner, changes = {}, make = sampleDrift) {
  const run = make({ id: randomUUID(), owner_id: owner.id, start_at: new Date().toISOString(), ...changes });
  return (await serviceClient().rpc('store_drift', { run }).throwOnError()).data;
}

export const postShare = (operator, body) => callFunction('drift-share', { token: operator.token, body });

/** Waits until none of a drift's deliveries is untried or being tried. */
export function sharesTried({ id }) {
  const pending = `select 1 from notices n join deliveries d on d.notice_id = n.id
                   where n.subject_id = $1 and d.state = 'queued' and d.problem is null`;
  return until('the shares to be tried', async () => (await sql(pending, [id])).length === 0);
}

/** Shares a drift, waits until each delivery has been tried, and gives the function's reply. */
export async function shareDrift(operator, drift, people, message = '') {
  const recipient_ids = people.map(({ id }) => id);
  const response = await postShare(operator, { drift_id: drift.id, recipient_ids, message });
  const shares = driftSharesSchema.parse(await response.json());
  await sharesTried(drift);
  return shares;
}
