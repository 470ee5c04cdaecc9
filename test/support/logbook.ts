import { openLogbook } from '../../dev/phone/logbook';
import { signIn, sql } from '../../dev/stack';
import { phoneOf } from './phone';

export const setPlan = ({ id }, plan) => sql('update profiles set plan = $2 where id = $1', [id, plan]);

/** One more phone of that account, with nothing on it. */
export async function logbookPhone(account, options = {}) {
  const phone = await phoneOf(await signIn(account), options);
  const book = openLogbook(phone);
  const read = (section, since = -Infinity) => book[section].newest(account.id, Infinity, since);
  return {
    ...book,
    phone,
    read,
    /** Sends what waits, checks the section against the server, and reads it. */
    async sync(section) {
      await phone.advance(0);
      await book.copy.refresh(account.id, section);
      return read(section);
    },
  };
}
