import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';

import { useDesk } from '../hooks/useDesk';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BlankState
      icon={TriangleAlert}
      title={t('desk.crashed.title')}
      message={t('desk.crashed.message')}
      action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
    />
  );
}

/** Keeps one pane's crash from stopping the polling and the alarm. */
export function PaneGuard({ children }: { children: ReactNode }): ReactElement {
  const incidentId = useDesk((desk) => desk.incidentId);
  return (
    <ErrorBoundary FallbackComponent={Crashed} resetKeys={[incidentId]}>
      {children}
    </ErrorBoundary>
  );
}
