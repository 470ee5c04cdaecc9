import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/shared/database/database';
import type { Clock } from '@/shared/device/clock';
import type { SharedLocation } from '@/shared/device/location-sharing';
import type { BackgroundNeed, DeviceLocation } from '@/shared/device/location-types';
import type { Outbox } from '@/shared/outbox/outbox';
import type { Auth } from '@/shared/supabase/auth';
import type { Server } from '@/shared/supabase/server';
import type { Session } from '@/shared/supabase/session';
import type { SosState } from '@/store/useSosStore';

/** All that the SOS service touches. The screens, the background task and the tests run the same code. */
export interface SosSetup {
  clock: Clock;
  database: Database;
  session: Session;
  auth: Auth;
  server: Server;
  outbox: Outbox;
  store: StoreApi<SosState>;
  location: Pick<DeviceLocation, 'lastKnown' | 'current' | 'defineTask'>;
  backgroundLocation: SharedLocation;
  locationNotice(): BackgroundNeed['notice'];
  /** The local "SOS not sent yet" notification, which the system shows even if the app is dead by then. */
  reminder: { schedule(at: number): Promise<void>; cancel(): Promise<void> };
  readBatteryPct(): Promise<number | null>;
  isInForeground(): boolean;
  onForegroundChange(listener: (inForeground: boolean) => void): unknown;
  newId(): string;
}
