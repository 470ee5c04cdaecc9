import { useEffect } from 'react';
import { create } from 'zustand';

import { onForegroundChange, onWindowFocus } from '@/shared/device/app-state';
import { clock } from '@/shared/device/clock';
import { betterFix, type DeviceFix } from '@/shared/device/fix';
import { location } from '@/shared/device/location';
import type { LocationAccess } from '@/shared/device/location-types';
import { openLocationSettings } from '@/shared/device/phone-settings';
import { warn } from '@/shared/warn';

interface PositionState {
  /** The best fix that any part of the app has seen. It may be old: show its age. */
  fix: DeviceFix | null;
  /** Null until it has been read. */
  access: LocationAccess | null;
}

export const usePositionStore = create<PositionState>(() => ({ fix: null, access: null }));

function offerFix(offered: DeviceFix | null): void {
  usePositionStore.setState(({ fix }) => ({ fix: betterFix(fix, offered, clock.now()) }));
}

function keepAccess(access: LocationAccess): LocationAccess {
  usePositionStore.setState({ access });
  return access;
}

function refreshAccess(): void {
  void location.access().then(keepAccess);
}

export function askForLocation(level: 'while_in_use' | 'always'): Promise<LocationAccess> {
  return location.ask(level).then(keepAccess);
}

/** Prompts for the permission `level`, or opens the system settings where a prompt cannot fix `access`. */
export function allowLocation(access: LocationAccess, level: 'while_in_use' | 'always'): void {
  const canPrompt = access.canAskAgain && access.servicesEnabled && access.precise;
  (canPrompt ? askForLocation(level) : openLocationSettings(access)).catch(
    warn('Could not ask for location'),
  );
}

/** The permission, read again whenever the user comes back, perhaps from the phone's settings. */
export function useLocationAccess(): LocationAccess | null {
  useEffect(() => refreshAccess(), []);
  useEffect(() => onForegroundChange(refreshAccess), []);
  useEffect(() => onWindowFocus(refreshAccess), []);
  return usePositionStore((state) => state.access);
}

/** Own position, kept fresh while the caller is mounted and `watching`. It never asks for permission. */
export function useOwnFix(watching = true): DeviceFix | null {
  const level = useLocationAccess()?.level;
  const active = watching && (level === 'always' || level === 'while_in_use');
  useEffect(() => {
    if (!active) return undefined;
    void location.lastKnown().then(offerFix);
    return location.watch(offerFix);
  }, [active]);
  return usePositionStore((state) => state.fix);
}
