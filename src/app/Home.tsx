import type { ReactElement } from 'react';

import { useOnboarding, WelcomeScreen } from '@/features/onboarding';
import { LaunchCover } from '@/shared/components/LaunchCover';

import { AlertWatch } from './AlertWatch';
import { Banners } from './TabBar';
import { TabNavigator } from './TabNavigator';

/** The stack's first screen. Onboarding stands in for the tabs alone, so any alert opens over it. */
export function Home(): ReactElement {
  const { status } = useOnboarding();
  return (
    <>
      <AlertWatch />
      {status === 'reading' && <LaunchCover />}
      {status === 'due' && <WelcomeScreen banners={<Banners />} />}
      {status === 'done' && <TabNavigator />}
    </>
  );
}
