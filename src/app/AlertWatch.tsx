import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useDriftWatch } from '@/features/drift';
import { useInboxWatch } from '@/features/inbox';
import { useLogbookWatch } from '@/features/logbook';
import { useSosWatch } from '@/features/sos';
import { useTripWatch } from '@/features/trips';

function OwnAlerts(): null {
  useSosWatch();
  return null;
}

function IncomingAlerts(): null {
  useInboxWatch();
  return null;
}

function Logbook(): null {
  useLogbookWatch();
  return null;
}

function OwnTrip(): null {
  useTripWatch();
  return null;
}

function SharedDrifts(): null {
  useDriftWatch();
  return null;
}

/** Brings alerts to the front, resumes a trip, and fetches drifts and the logbook. A crash in one leaves the rest. */
export function AlertWatch(): ReactElement {
  return (
    <>
      <ErrorBoundary fallback={null}>
        <OwnAlerts />
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>
        <IncomingAlerts />
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>
        <OwnTrip />
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>
        <SharedDrifts />
      </ErrorBoundary>
      <ErrorBoundary fallback={null}>
        <Logbook />
      </ErrorBoundary>
    </>
  );
}
