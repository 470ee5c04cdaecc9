import type { Audience } from '../domain/delivery.ts';
import type { Language } from '../domain/language.ts';
import type { PushData, PushPayload, PushToken } from '../domain/push.ts';

export interface Recipient {
  /** Null for an invited contact who has no account. */
  user_id: string | null;
  email: string;
  language: Language;
  time_zone: string;
  devices: PushToken[];
}

/** A notice as `claim_deliveries` hands it out. */
export interface Notice {
  id: string;
  kind: string;
  audience: Audience;
  attempt: number;
  recipient: Recipient;
  /** What its kind's SQL function gives. Null if the notice no longer applies. */
  facts: unknown;
}

export type PushContent = Omit<PushPayload, 'data'> & Pick<PushData, 'path' | 'alert'>;

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Uint8Array;
  /** Makes it an inline picture, shown by `src="cid:…"`. */
  cid?: string;
}

export interface MailContent {
  subject: string;
  text: string;
  html: string;
  attachments?: MailAttachment[];
}

/** Words one kind of notice for the channels that it uses. If it throws, the notice is tried again later. */
export interface Composer {
  push?(notice: Notice): PushContent | Promise<PushContent>;
  mail?(notice: Notice): MailContent | Promise<MailContent>;
}

/** How one try went. `deferred` concerns this message alone, and `unreachable` the whole service. */
export type Outcome = 'sent' | 'deferred' | 'unreachable' | 'rejected' | 'unset' | 'no_device' | 'withdrawn';
