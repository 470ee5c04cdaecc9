import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';
import { LoadingCards } from '@/shared/components/LoadingCards';

import { useDesk } from '../hooks/useDesk';
import { useQueue, useQueueStopped } from '../hooks/useQueue';
import { findIncidents } from '../service/find-incidents';
import { IncidentList } from './IncidentList';
import { IncidentSearch } from './IncidentSearch';

/** A queue this short needs no search. */
const AT_A_GLANCE = 5;

export function OpenIncidents(): ReactElement {
  const { t } = useTranslation();
  const { data } = useQueue();
  const stopped = useQueueStopped();
  const search = useDesk((desk) => desk.search);
  const queueResetCount = useDesk((desk) => desk.queueResetCount);
  const all = data?.incidents ?? [];
  const found = findIncidents(all, search);

  let blank = <LoadingCards />;
  if (stopped) {
    blank = <BlankState icon={WifiOff} title={t('desk.unknown.title')} message={t('desk.unknown.message')} />;
  } else if (all.length > 0) {
    blank = <BlankState icon={Search} title={t('desk.search.none')} message={t('desk.search.hint.open')} />;
  } else if (data) {
    blank = <BlankState icon={Inbox} title={t('desk.open.none')} message={t('desk.open.hint')} />;
  }

  return (
    <>
      {(all.length > AT_A_GLANCE || search !== '') && (
        <IncidentSearch
          hint={search ? t('desk.search.shown', { found: found.length, all: all.length }) : undefined}
        />
      )}
      <IncidentList key={`${queueResetCount} ${search}`} incidents={found} blank={blank} />
    </>
  );
}
