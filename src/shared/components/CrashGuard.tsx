import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { BlankState } from './BlankState';
import { Page } from './Page';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')}>
      <BlankState
        icon={TriangleAlert}
        title={t('common.crashed.title')}
        message={t('common.crashed.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Page>
  );
}

/** Keeps one screen's crash from taking the tab bar and its SOS button with it. */
export function CrashGuard({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
