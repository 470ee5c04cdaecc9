import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useInboxWatch } from '@/features/inbox';
import { useSosWatch } from '@/features/sos';

function OwnAlerts(): null {
  useSosWatch();
  return null;
}

function IncomingAlerts(): null {
  useInboxWatch();
  return null;
}

/** Brings alerts to the front. A crash in either half leaves the other, and the SOS button. */
export function AlertWatch(): ReactElement {
  return (
    <>
      <ErrorBoundary fallback={null}>
        <OwnAlerts />
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>
        <IncomingAlerts />
      </ErrorBoundary>
    </>
  );
}
