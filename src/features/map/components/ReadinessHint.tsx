import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LocateOff from 'lucide-react-native/icons/locate-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContacts } from '@/features/contacts';
import { allowLocation, useLocationAccess } from '@/store/usePositionStore';
import { useSessionStore } from '@/store/useSessionStore';

import { MapHint } from './MapHint';

/** The gravest thing that would weaken an SOS sent now, if there is one. */
export function ReadinessHint(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lapsed = useSessionStore(({ status }) => status === 'lapsed');
  const access = useLocationAccess();
  const links = useContacts().data;

  if (lapsed) {
    return (
      <MapHint
        icon={KeyRound}
        title={t('auth.again.action')}
        message={t('auth.again.consequence')}
        onPress={() => navigation.navigate('SignInAgain')}
      />
    );
  }
  if (access?.level === 'denied' || access?.level === 'unasked' || access?.servicesEnabled === false) {
    return (
      <MapHint
        icon={LocateOff}
        title={t('map.noLocation.title')}
        message={t('map.noLocation.message')}
        onPress={() => allowLocation(access, 'always')}
      />
    );
  }
  if (access?.precise === false) {
    return (
      <MapHint
        icon={LocateOff}
        title={t('map.approximate.title')}
        message={t('map.approximate.message')}
        onPress={() => allowLocation(access, 'always')}
      />
    );
  }
  // Someone who only watches from ashore needs no contacts of their own.
  if (links?.contacts.length === 0 && links.mariners.length === 0) {
    return (
      <MapHint
        icon={UserPlus}
        title={t('map.noContacts.title')}
        message={t('map.noContacts.message')}
        onPress={() => navigation.navigate('Contacts')}
      />
    );
  }
  return null;
}
