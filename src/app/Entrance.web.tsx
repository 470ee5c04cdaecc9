import { lazy, type ReactElement, Suspense } from 'react';

import { LaunchCover } from '@/shared/components/LaunchCover';
import { OneTabOnly } from '@/shared/components/OneTabOnly';

import { PhoneNavigator } from './PhoneNavigator';

const AT_CONSOLE = window.location.pathname.startsWith('/console');
const ConsoleNavigator = lazy(async () => ({
  default: (await import('./ConsoleNavigator')).ConsoleNavigator,
}));

/** A page is the console or the app for its whole life. Only the console downloads the console. */
export function Entrance(): ReactElement {
  return AT_CONSOLE ? (
    <Suspense fallback={<LaunchCover />}>
      <ConsoleNavigator />
    </Suspense>
  ) : (
    <OneTabOnly>
      <PhoneNavigator />
    </OneTabOnly>
  );
}
