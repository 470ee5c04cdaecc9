import type { LocationAccess } from '@/shared/device/location-types';

export type LocationProblem = 'servicesOff' | 'permission' | 'approximate';

/** The first setting in `access` that prevents tracking with the screen off, or null if there is none. */
export function getLocationProblem(access: LocationAccess): LocationProblem | null {
  if (!access.servicesEnabled) return 'servicesOff';
  if (access.level !== 'always') return 'permission';
  if (!access.precise) return 'approximate';
  return null;
}
