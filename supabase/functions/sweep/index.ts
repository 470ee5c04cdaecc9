import { deliverDue } from '../_shared/delivery/dispatch.ts';
import { sendersSet } from '../_shared/delivery/senders.ts';
import { afterReply, callAsService, requireBearer, serve } from '../_shared/http/index.ts';

async function sweep(): Promise<object> {
  const steps: Record<string, number> = {};
  const failures: unknown[] = [];
  for (const step of await callAsService<string[]>('list_sweep_steps')) {
    try {
      steps[step] = await callAsService<number>('run_sweep_step', { step });
    } catch (error) {
      failures.push(error);
    }
  }

  // A sweep with a failed step still sends, but is not recorded, so that the console says it has stopped.
  if (failures.length === 0) await callAsService('record_sweep', sendersSet());
  const tried = await deliverDue();
  if (failures.length > 0) throw new AggregateError(failures, 'A step of the sweep failed.');
  return { steps, tried };
}

serve({
  POST(request) {
    requireBearer(request, 'SWEEP_SECRET');
    const run = sweep();
    // The scheduler may hang up before a slow mail server answers.
    afterReply(() => Promise.allSettled([run]));
    return run;
  },
});
