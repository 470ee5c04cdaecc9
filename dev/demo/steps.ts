import { publishDemoSea } from '../sea/demo';
import { serviceClient } from '../stack';
import type { Stop } from '../stack/timers';
import type { Cast } from './cast';
import { startDaySailor } from './day-sailor';
import { startNearbyVessel } from './nearby-vessel';

/** Runs at every start, on data that may be left from the last. One that keeps going returns its Stop. */
export type DemoStep = (cast: Cast) => Promise<Stop | void>;

export const DEMO_STEPS: DemoStep[] = [
  () => publishDemoSea(serviceClient()),
  startDaySailor,
  startNearbyVessel,
];
