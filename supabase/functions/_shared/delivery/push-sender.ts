import type { PushPayload, PushToken } from '../domain/push.ts';
import type { Outcome } from './notice.ts';

/** All that the server knows of push. A failure is an outcome, and the database decides on a retry. */
export interface PushSender {
  send(userId: string, payload: PushPayload): Promise<Outcome>;
  register(token: OwnedToken): Promise<void>;
}

export type OwnedToken = PushToken & { user_id: string };

/** Where a sender that keeps no list of phones finds and stores them. */
export interface PhoneBook {
  phonesOf(userId: string): PushToken[];
  add(token: OwnedToken): Promise<void>;
  remove(tokens: string[]): Promise<void>;
}
