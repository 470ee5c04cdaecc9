import type { SavedValues } from '@/shared/database/saved-values';
import { warn } from '@/shared/warn';

import type { Session, SessionState } from './session';
import { accountSchema } from './stored-sign-in';

const THE_PHONE = '';
const KEY = 'last-account';

/**
 * Restores the session, and keeps a note in SQLite of who is signed in. If the keychain cannot be read, or
 * is empty with no sign-out (Android drops what it cannot decrypt), the SOS button and the queue stay.
 */
export async function restoreAccount(session: Session, saved: SavedValues): Promise<void> {
  function note({ account }: SessionState): void {
    saved.write(THE_PHONE, KEY, account).catch(warn('Could not note the account'));
  }

  await session.restore();
  if (!session.state.getState().account) {
    session.presume(
      await saved.read(THE_PHONE, KEY, accountSchema).catch(warn('Could not read the account')),
    );
  }
  if (session.state.getState().account) note(session.state.getState());
  session.state.subscribe(note);
}
