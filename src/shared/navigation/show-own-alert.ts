import type { AlertKind } from '@domain/alert';
import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { Routes } from './routes';

const SCREENS = { sos: 'Sos', test: 'TestSos', report: 'Report' } satisfies Record<AlertKind, keyof Routes>;

/** Goes to the screen of an alert raised on this phone, or back to it if it is already open. */
export function showOwnAlert({ kind, id }: { kind: AlertKind; id?: string }): NavigationAction {
  return CommonActions.navigate(SCREENS[kind], id ? { id } : undefined, { pop: true });
}
