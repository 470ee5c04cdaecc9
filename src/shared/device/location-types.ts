import type { DeviceFix } from './fix';

export interface LocationAccess {
  level: 'unasked' | 'denied' | 'while_in_use' | 'always';
  /** False once only the phone's settings can give more. */
  canAskAgain: boolean;
  /** False for approximate location, whose fixes are kilometres off and many minutes apart. */
  precise: boolean;
  /** The system-wide location switch. While it is off, Android accepts `startUpdates` but requests no fixes. */
  servicesEnabled: boolean;
}

export interface BackgroundNeed {
  /** A hint: iOS ignores it, so whoever records fixes thins them. */
  intervalMs: number;
  /** Android's permanent notification. */
  notice: { title: string; body: string };
}

export interface DeviceLocation {
  access(): Promise<LocationAccess>;
  ask(level: 'while_in_use' | 'always'): Promise<LocationAccess>;
  /** What the system already holds, of any age. Null without permission. */
  lastKnown(): Promise<DeviceFix | null>;
  /** A fresh fix, which can take long. Null without permission or reception. */
  current(): Promise<DeviceFix | null>;
  /** Fixes while the app is in front. Silent without permission. Returns the function that stops it. */
  watch(onFix: (fix: DeviceFix) => void): () => void;
  /** Names what runs for background fixes. Call it while the bundle loads. */
  defineTask(onFixes: (fixes: DeviceFix[]) => Promise<void>): void;
  /** Rejects without permission, and on Android unless the app is in front. */
  startUpdates(need: BackgroundNeed): Promise<void>;
  stopUpdates(): Promise<void>;
}
