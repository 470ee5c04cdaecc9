import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useDriftBanners } from '@/features/drift';
import { useWatchBanners } from '@/features/family';
import { useIncomingBanners } from '@/features/inbox';
import { SosButton, useOwnBanners } from '@/features/sos';
import { AlertBanners } from '@/shared/components/AlertBanners';
import { Dock } from '@/shared/components/Dock';

interface BannersProps {
  /** Set on the Family tab, whose list already shows each watched trip's state. */
  hideTrips?: boolean;
}

function OpenAlerts({ hideTrips }: BannersProps): ReactElement {
  const alerts = [...useOwnBanners(), ...useIncomingBanners()];
  const trips = useWatchBanners();
  const drifts = useDriftBanners();
  return <AlertBanners banners={[...alerts, ...(hideTrips ? [] : trips), ...drifts]} />;
}

export function Banners(props: BannersProps): ReactElement {
  return (
    <ErrorBoundary fallback={null}>
      <OpenAlerts {...props} />
    </ErrorBoundary>
  );
}

export function TabBar(props: BottomTabBarProps): ReactElement {
  const activeTab = props.state.routes[props.state.index].name;
  return (
    <>
      <Banners hideTrips={activeTab === 'Family'} />
      <Dock {...props} centre={<SosButton />} />
    </>
  );
}
