import AppWindow from 'lucide-react-native/icons/app-window';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { database, OpenInAnotherTabError } from '@/shared/database';

import { BlankState } from './BlankState';
import { LaunchCover } from './LaunchCover';

/** A browser lets one tab open the database. Another could not keep an SOS, so it says where to go. */
export function OneTabOnly({ children }: { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const [elsewhere, setElsewhere] = useState<boolean>();
  useEffect(() => {
    database.ready().then(
      () => setElsewhere(false),
      (error: unknown) => setElsewhere(error instanceof OpenInAnotherTabError),
    );
  }, []);
  if (elsewhere === undefined) return <LaunchCover />;
  if (!elsewhere) return children;
  return (
    <BlankState icon={AppWindow} title={t('common.otherTab.title')} message={t('common.otherTab.message')} />
  );
}
