import { pushSender } from '../_shared/delivery/senders.ts';
import type { Profile } from '../_shared/domain/profile.ts';
import { pushTokenSchema } from '../_shared/domain/push.ts';
import { callAsUser, readJson, serve } from '../_shared/http/index.ts';

serve({
  async POST(request) {
    const token = await readJson(request, pushTokenSchema);
    const caller = await callAsUser<Profile>(request, 'load_profile');
    await pushSender().register({ ...token, user_id: caller.id });
  },
});
