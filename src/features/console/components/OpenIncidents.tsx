import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlankState } from '@/shared/components/BlankState';
import { IconButton } from '@/shared/components/IconButton';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { TextField } from '@/shared/components/TextField';
import { space } from '@/shared/theme';

import { deskActions, useDesk } from '../hooks/useDesk';
import { useQueue } from '../hooks/useQueue';
import { findIncidents } from '../service/find-incidents';
import { IncidentList } from './IncidentList';

/** A queue this short needs no search. */
const AT_A_GLANCE = 5;

export function OpenIncidents(): ReactElement {
  const { t } = useTranslation();
  const { data, isError } = useQueue();
  const search = useDesk((desk) => desk.search);
  const { control } = useForm<{ search: string }>();
  const all = data?.incidents ?? [];
  const found = findIncidents(all, search);

  let blank = <LoadingCards />;
  if (isError) {
    blank = <BlankState icon={WifiOff} title={t('desk.unknown.title')} message={t('desk.unknown.message')} />;
  } else if (all.length > 0) {
    blank = <BlankState icon={Search} title={t('desk.search.none')} message={t('desk.search.hint')} />;
  } else if (data) {
    blank = <BlankState icon={Inbox} title={t('desk.open.none')} message={t('desk.open.hint')} />;
  }

  return (
    <>
      {(all.length > AT_A_GLANCE || search !== '') && (
        <View style={styles.search}>
          <TextField
            control={control}
            name="search"
            label={t('desk.search.label')}
            value={search}
            onChangeText={deskActions.search}
            inputMode="search"
            autoComplete="off"
            hint={search ? t('desk.search.shown', { found: found.length, all: all.length }) : undefined}
            accessory={
              search !== '' && (
                <IconButton icon={X} label={t('desk.search.clear')} onPress={() => deskActions.search('')} />
              )
            }
          />
        </View>
      )}
      <IncidentList key={search} incidents={found} blank={blank} />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.md } });
