import { requireSignature } from '../_shared/billing.ts';
import { billingEventSchema } from '../_shared/domain/subscription.ts';
import { callAsService, parseJson, readText, serve } from '../_shared/http/index.ts';

serve({
  async POST(request) {
    const body = await readText(request);
    requireSignature(request, body);
    const event = parseJson(body, billingEventSchema);
    return { applied: await callAsService<boolean>('record_billing_event', { event }) };
  },
});
