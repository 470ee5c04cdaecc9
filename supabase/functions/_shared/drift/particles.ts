import { type LatLon, RADIANS_PER_DEGREE } from '../domain/geo.ts';
import type { Box } from '../sea/box.ts';
import type { Snapshot } from '../sea/sampler.ts';
import { CURRENT_ERROR, type Leeway } from './leeway.ts';
import type { Shore } from './shore.ts';

const PARTICLES = 1000;
const RIM_DIRECTIONS = 48;
const STEP_S = 3600;

const DEGREES_PER_RADIAN = 1 / RADIANS_PER_DEGREE;
const WGS84_RADIUS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
/** Nearer a pole, east and north turn too much within one step. */
const HIGHEST_LATITUDE = 89;

export interface Particle extends LatLon {
  downwind: number;
  crosswind: number;
  errorEast: number;
  errorNorth: number;
  state: 'afloat' | 'ashore' | 'no_current' | 'no_wind';
  /** The part of its last step that it made before landfall. */
  made: number;
}

/** The line's particle, and after it those of the search area: the same ones for the same request. */
export function release({ lat, lon }: LatLon, leeway: Leeway): Particle[] {
  const particles: Particle[] = [];
  const add = (downwind: number, crosswind: number, error: number, turns: number): void => {
    const errorEast = error * Math.sin(2 * Math.PI * turns);
    const errorNorth = error * Math.cos(2 * Math.PI * turns);
    particles.push({ lat, lon, downwind, crosswind, errorEast, errorNorth, state: 'afloat', made: NaN });
  };
  add(leeway.line, 0, 0, 0);

  // Chance alone would hardly ever put all three at their limits together.
  for (const downwind of [leeway.least, leeway.most]) {
    for (const crosswind of [-leeway.crosswind, leeway.crosswind]) {
      for (let at = 0; at < RIM_DIRECTIONS; at++)
        add(downwind, crosswind, CURRENT_ERROR, at / RIM_DIRECTIONS);
    }
  }

  // Park and Miller's generator.
  let seed = 20_270_107;
  const random = (): number => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  while (particles.length <= PARTICLES) {
    const downwind = leeway.least + random() * (leeway.most - leeway.least);
    add(downwind, (2 * random() - 1) * leeway.crosswind, CURRENT_ERROR * Math.sqrt(random()), random());
  }
  return particles;
}

function step(particle: Particle, current: Snapshot, wind: Snapshot | null, shore: Shore): void {
  const { lat, lon } = particle;
  if (Math.abs(lat) > HIGHEST_LATITUDE || !current.sample(lat, lon)) {
    particle.state = 'no_current';
    return;
  }
  let east = current.u + particle.errorEast;
  let north = current.v + particle.errorNorth;
  if (wind !== null) {
    if (!wind.sample(lat, lon)) {
      particle.state = 'no_wind';
      return;
    }
    east += particle.downwind * wind.u + particle.crosswind * wind.v;
    north += particle.downwind * wind.v - particle.crosswind * wind.u;
  }

  // The geodesic to second order, which is within centimetres over an hour's drift.
  const sin = Math.sin(lat / DEGREES_PER_RADIAN);
  const cos = Math.sqrt(1 - sin * sin);
  const squash = 1 - WGS84_ECCENTRICITY_SQUARED * sin * sin;
  const radiansPerSpeed = (STEP_S / WGS84_RADIUS_M) * Math.sqrt(squash);
  const ratio = squash / (1 - WGS84_ECCENTRICITY_SQUARED);
  const across = east * radiansPerSpeed;
  const up = north * radiansPerSpeed;
  const tan = sin / cos;
  const dLat = ratio * (up - 0.5 * tan * (across * across + 3 * (ratio - 1) * up * up)) * DEGREES_PER_RADIAN;
  const dLon = (across * (1 + tan * up) * DEGREES_PER_RADIAN) / cos;

  const landfall = shore.landfall(lon, lat, dLon, dLat);
  const made = landfall < 1 ? landfall : 1;
  particle.lat = lat + made * dLat;
  particle.lon = lon + made * dLon;
  particle.made = made;
  if (landfall <= 1) particle.state = 'ashore';
}

/** Moves each particle for an hour by what it meets at its start. With no `wind`, by the current alone. */
export function advance(particles: Particle[], current: Snapshot, wind: Snapshot | null, shore: Shore): void {
  for (const particle of particles) step(particle, current, wind, shore);
}

export function boxOf(points: LatLon[]): Box {
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lon } of points) {
    if (lat < box.south) box.south = lat;
    if (lat > box.north) box.north = lat;
    if (lon < box.west) box.west = lon;
    if (lon > box.east) box.east = lon;
  }
  return box;
}
