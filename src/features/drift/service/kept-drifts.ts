import { type DriftDetail, driftDetailSchema } from '@domain/drift-share';

import { database } from '@/shared/database';
import { parseJson } from '@/shared/parse-json';
import type { CallOptions } from '@/shared/supabase/server';
import { warn } from '@/shared/warn';

import { fetchDrift } from './drifts';

type Call = CallOptions & { accountId: string };

/** Never rejects: a full disk must not hide a drift that has arrived. */
export async function keepDrift(accountId: string, drift: DriftDetail): Promise<void> {
  await database
    .run('INSERT OR REPLACE INTO drifts (account_id, id, detail) VALUES (?, ?, ?)', [
      accountId,
      drift.id,
      JSON.stringify(drift),
    ])
    .catch(warn('A drift was not saved'));
}

/** A run never changes, so the server is asked only for one that the phone lacks. */
export async function loadDrift(id: string, call: Call): Promise<DriftDetail> {
  const [row] = await database.all<{ detail: string }>(
    'SELECT detail FROM drifts WHERE account_id = ? AND id = ?',
    [call.accountId, id],
  );
  const kept = parseJson(row?.detail, driftDetailSchema);
  if (kept) return kept;
  const drift = await fetchDrift(id, call);
  await keepDrift(call.accountId, drift);
  return drift;
}

/** Makes the phone hold these drifts and no others. They come one at a time, which leaves a weak link to an SOS. */
export async function keepOnly(ids: string[], call: Call): Promise<void> {
  const rows = await database.all<{ id: string }>('SELECT id FROM drifts WHERE account_id = ?', [
    call.accountId,
  ]);
  const kept = rows.map(({ id }) => id);
  for (const id of kept.filter((each) => !ids.includes(each))) {
    await database.run('DELETE FROM drifts WHERE account_id = ? AND id = ?', [call.accountId, id]);
  }
  for (const id of ids.filter((each) => !kept.includes(each))) await loadDrift(id, call);
}
