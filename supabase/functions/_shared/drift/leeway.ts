import type { DriftObject } from '../domain/drift.ts';

/** Parts of the wind's speed at 10 m. */
export interface Leeway {
  /** Downwind, for the line. */
  line: number;
  /** Downwind, as the search area spans it. */
  least: number;
  most: number;
  /** To either side of the wind. */
  crosswind: number;
}

export const LEEWAYS: Record<DriftObject, Leeway> = {
  person: { line: 0.03, least: 0.005, most: 0.03, crosswind: 0.0054 },
  raft: { line: 0.04, least: 0.012, most: 0.053, crosswind: 0.0198 },
  boat: { line: 0.03, least: 0.016, most: 0.065, crosswind: 0.0129 },
  debris: { line: 0.02, least: 0.01, most: 0.03, crosswind: 0.0036 },
};

/** The steady error in the current that the search area allows for, in m/s. */
export const CURRENT_ERROR = 0.1;
