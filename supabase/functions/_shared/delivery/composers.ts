import { DRIFT_NOTICE_KIND } from '../domain/drift-share.ts';
import { ALERT_NOTICE_KINDS } from '../domain/push.ts';
import { TRIP_NOTICE_KINDS } from '../domain/watch.ts';
import { alertComposer } from './alert/composer.ts';
import { driftComposer } from './drift/composer.ts';
import { invitationComposer } from './invitation.ts';
import type { Composer } from './notice.ts';
import { tripComposer } from './trip/composer.ts';

/** A composer for each row of private.notice_kinds. */
export const COMPOSERS: Partial<Record<string, Composer>> = {
  ...Object.fromEntries(ALERT_NOTICE_KINDS.map((kind) => [kind, alertComposer])),
  ...Object.fromEntries(TRIP_NOTICE_KINDS.map((kind) => [kind, tripComposer])),
  contact_invited: invitationComposer,
  [DRIFT_NOTICE_KIND]: driftComposer,
};
