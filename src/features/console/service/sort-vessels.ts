import type { IncidentDetail, ToldVessel } from '@domain/console';
import { distanceNm } from '@domain/geo';

/** Returns the incident's vessels, nearest first. Vessels without a fix come last. */
export function sortVesselsByDistance({ vessels, fix }: IncidentDetail): ToldVessel[] {
  const getDistanceNm = (vessel: ToldVessel): number =>
    fix && vessel.fix ? distanceNm(fix, vessel.fix) : Number.MAX_VALUE;
  return [...vessels].sort((a, b) => getDistanceNm(a) - getDistanceNm(b));
}
