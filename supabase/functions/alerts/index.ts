import { deliverDue } from '../_shared/delivery/dispatch.ts';
import { type AlertReply, alertRequestSchema, type ProbeReply } from '../_shared/domain/alert-request.ts';
import { afterReply, callAsUser, readJson, serve } from '../_shared/http/index.ts';

interface Accepted {
  reply: AlertReply;
  deliveries_due: boolean;
}

serve({
  GET: (): ProbeReply => ({ vigiamar: true }),

  async POST(request) {
    const alert = await readJson(request, alertRequestSchema);
    const { reply, deliveries_due } = await callAsUser<Accepted>(request, 'accept_alert', { request: alert });
    if (deliveries_due) afterReply(() => deliverDue(reply.id));
    return reply;
  },
});
