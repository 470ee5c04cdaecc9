import { AppState, Platform } from 'react-native';

/** iOS says "inactive" at launch and under a system dialog. The user is still there. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForegroundChange(listener: (inForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
}

/** Calls `listener` when Android's quick settings close, which causes no foreground change. */
export function onWindowFocus(listener: () => void): () => void {
  const subscription = Platform.OS === 'android' ? AppState.addEventListener('focus', listener) : undefined;
  return () => subscription?.remove();
}
