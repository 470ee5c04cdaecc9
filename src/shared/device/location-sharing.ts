import { warn } from '@/shared/warn';

import type { DeviceFix } from './fix';
import type { BackgroundNeed, DeviceLocation } from './location-types';

/** A feature that uses the phone's one stream of background fixes. */
export interface LocationHolder {
  /** What it needs now, read from its stored state, or null. Rejects while it cannot tell. */
  need(): Promise<BackgroundNeed | null>;
  /** Gets every batch, oldest first, whoever asked for it. */
  onFixes(fixes: DeviceFix[]): Promise<void>;
}

export interface SharedLocation {
  join(holder: LocationHolder): void;
  /** Starts, retunes or stops the updates to suit all holders. True when they are known to run. */
  review(): Promise<boolean>;
  deliver(fixes: DeviceFix[]): Promise<void>;
}

/**
 * Holders are asked, rather than counted in and out, because the updates outlive the process: after a
 * restart in the background, one holder must not stop what another has not yet had time to claim.
 */
export function shareLocation(device: Pick<DeviceLocation, 'startUpdates' | 'stopUpdates'>): SharedLocation {
  const holders = new Set<LocationHolder>();
  let lastReview = Promise.resolve(false);

  async function apply(): Promise<boolean> {
    const answers = await Promise.allSettled([...holders].map((holder) => holder.need()));
    const [keenest] = answers
      .flatMap((answer) => (answer.status === 'fulfilled' && answer.value ? answer.value : []))
      .sort((a, b) => a.intervalMs - b.intervalMs);
    if (keenest) await device.startUpdates(keenest);
    else if (answers.every(({ status }) => status === 'fulfilled')) await device.stopUpdates();
    return keenest !== undefined;
  }

  return {
    join: (holder) => void holders.add(holder),
    review() {
      lastReview = lastReview.then(apply).catch(warn('Could not change the location updates')).then(Boolean);
      return lastReview;
    },
    async deliver(fixes) {
      await Promise.all(
        [...holders].map((holder) => holder.onFixes(fixes).catch(warn('Could not use a fix'))),
      );
    },
  };
}
