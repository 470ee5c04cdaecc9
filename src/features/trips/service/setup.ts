import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/shared/database/database';
import type { Clock } from '@/shared/device/clock';
import type { SharedLocation } from '@/shared/device/location-sharing';
import type { BackgroundNeed } from '@/shared/device/location-types';
import type { Outbox } from '@/shared/outbox/outbox';
import type { Auth } from '@/shared/supabase/auth';
import type { Server } from '@/shared/supabase/server';
import type { Session } from '@/shared/supabase/session';
import type { TripState } from '@/store/useTripStore';

/** All that the trip service touches. */
export interface TripSetup {
  store: StoreApi<TripState>;
  clock: Clock;
  database: Database;
  outbox: Outbox;
  server: Server;
  session: Session;
  auth: Pick<Auth, 'addLeaveCheck'>;
  backgroundLocation: SharedLocation;
  locationNotice(): BackgroundNeed['notice'];
  getEndUploadNotice(): BackgroundNeed['notice'];
  /** The local notification at the return time, which needs neither signal nor a running app. */
  reminder: { schedule(at: number): Promise<void>; cancel(): Promise<void> };
  readBatteryPct(): Promise<number | null>;
  onForegroundChange(listener: (inForeground: boolean) => void): unknown;
  newId(): string;
}
