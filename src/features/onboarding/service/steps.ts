import { z } from 'zod';

import { savedValues } from '@/shared/database';
import { location } from '@/shared/device/location';
import { notifications } from '@/shared/device/notifications';

export type Step = 'disclaimer' | 'location' | 'notifications' | 'trial';

const DONE_KEY = 'onboarded';

export async function wasOnboarded(accountId: string): Promise<boolean> {
  return (await savedValues.read(accountId, DONE_KEY, z.boolean())) ?? false;
}

export function markOnboarded(accountId: string): Promise<void> {
  return savedValues.write(accountId, DONE_KEY, true);
}

/** A new account sees every step. A known one on a new phone is asked only for that phone's permissions. */
export async function stepsFor(isNewAccount: boolean): Promise<Step[]> {
  const [position, alerts] = await Promise.all([location.access(), notifications.access()]);
  const steps: (Step | false)[] = [
    isNewAccount && 'disclaimer',
    (isNewAccount || position.level === 'unasked') && 'location',
    (isNewAccount ? alerts.level !== 'unsupported' : alerts.level === 'unasked') && 'notifications',
    isNewAccount && 'trial',
  ];
  return steps.filter((step) => step !== false);
}
