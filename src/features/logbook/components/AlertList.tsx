import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/shared/components/BlankState';

import { useHistory } from '../hooks/useHistory';
import { alertLog } from '../service';
import { AlertCard } from './AlertCard';
import { EntryList } from './EntryList';
import { HistoryLimit } from './HistoryLimit';

export function AlertList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const history = useHistory('alerts', alertLog.newest);
  return (
    <EntryList
      section="alerts"
      {...history}
      card={(alert) => (
        <AlertCard alert={alert} onPress={() => navigation.navigate('LoggedAlert', { id: alert.id })} />
      )}
      empty={
        <BlankState
          icon={LifeBuoy}
          title={t('logbook.noAlerts.title')}
          message={t('logbook.noAlerts.message')}
        />
      }
      foot={<HistoryLimit section="alerts" />}
    />
  );
}
