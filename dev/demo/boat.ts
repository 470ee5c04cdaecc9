import type { ContactList } from '@domain/contacts';
import type { LatLon } from '@domain/geo';

import { startPhone } from '../phone';
import { startBackdatedTrip } from '../phone/backdated-trip';
import { type Account, rpc, sql } from '../stack';
import { repeat, type Stop } from '../stack/timers';

const POSITION_UPDATE_INTERVAL_MS = 5000;

interface BoatOptions {
  aboard: number;
  /** The positions recorded before the demo starts, oldest first. */
  initialTrack: LatLon[];
  getPosition(): LatLon | Promise<LatLon>;
}

/** Starts a trip on a simulated phone, which records and uploads it through the app's trip service. */
export async function startSimulatedBoat(
  mariner: Account,
  { aboard, initialTrack, getPosition }: BoatOptions,
): Promise<Stop> {
  // A backdated start does not end the previous run's trip, which would then raise a silence alert.
  await sql(`delete from trips where user_id = $1 and state <> 'ended'`, [mariner.id]);

  const { contacts } = await rpc<ContactList>(mariner, 'list_contacts');
  const contactIds = contacts.map(({ link_id }) => link_id);
  const phone = await startPhone(mariner, { realTime: true });
  const stopPositionUpdates = await repeat(POSITION_UPDATE_INTERVAL_MS, async () => {
    phone.hardware.position = await getPosition();
  });
  await startBackdatedTrip(phone, initialTrack, { aboard, contactIds });
  phone.setAirplaneMode(false);
  await phone.advance(0);

  return async () => {
    await stopPositionUpdates();
    await phone.close();
  };
}
