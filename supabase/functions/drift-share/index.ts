import { deliverDue } from '../_shared/delivery/dispatch.ts';
import { type DriftShare, shareRequestSchema } from '../_shared/domain/drift-share.ts';
import { afterReply, callAsUser, readJson, serve } from '../_shared/http/index.ts';

serve({
  async POST(request) {
    const wanted = await readJson(request, shareRequestSchema);
    const shares = await ('resend' in wanted
      ? callAsUser<DriftShare[]>(request, 'resend_drift', { share_id: wanted.resend })
      : callAsUser<DriftShare[]>(request, 'share_drift', wanted));
    afterReply(() => deliverDue(shares[0].drift_id));
    return shares;
  },
});
