import { billingWebhook } from '../_shared/billing.ts';
import { checkGateway } from '../_shared/delivery/gorush.ts';
import { openMailer, pushGateway } from '../_shared/delivery/senders.ts';
import { FUNCTION_SECRETS, type FunctionsCheckup } from '../_shared/domain/checkup.ts';
import { connect } from '../_shared/http/database.ts';
import { Refused, serve, serviceClient, setting } from '../_shared/http/index.ts';

/** A project can have several secret keys. The database knows them all, and lets no other key run this RPC. */
async function requireSecretKey(request: Request): Promise<void> {
  const key = request.headers.get('apikey');
  if (!key || (await connect(key).rpc('database_checkup')).error) throw new Refused(401, 'not_signed_in');
}

// Mail and push are tried from here, since the functions' network and secrets are what an SOS will meet.
serve({
  async GET(request): Promise<FunctionsCheckup> {
    await requireSecretKey(request);
    const mailer = await openMailer();
    const [mail, push, { error }] = await Promise.all([
      mailer.check().finally(mailer.close),
      checkGateway(pushGateway()),
      serviceClient().rpc('database_checkup'),
    ]);
    const webhook = billingWebhook();
    return {
      unset: FUNCTION_SECRETS.filter((name) => !setting(name)),
      database: !error,
      mail,
      push,
      billing: typeof webhook === 'string' ? webhook : 'ok',
    };
  },
});
