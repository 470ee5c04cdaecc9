import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useDriftBanners } from '@/features/drift';
import { useWatchBanners } from '@/features/family';
import { useIncomingBanners } from '@/features/inbox';
import { SosButton, useOwnBanners } from '@/features/sos';
import { AlertBanners } from '@/shared/components/AlertBanners';
import { Dock } from '@/shared/components/Dock';

function OpenAlerts(): ReactElement {
  return (
    <AlertBanners
      banners={[...useOwnBanners(), ...useIncomingBanners(), ...useWatchBanners(), ...useDriftBanners()]}
    />
  );
}

export function Banners(): ReactElement {
  return (
    <ErrorBoundary fallback={null}>
      <OpenAlerts />
    </ErrorBoundary>
  );
}

export function TabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <Banners />
      <Dock {...props} centre={<SosButton />} />
    </>
  );
}
