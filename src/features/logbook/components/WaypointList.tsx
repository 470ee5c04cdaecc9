import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWaypoints, WaypointCard, WaypointLimit } from '@/features/waypoints';
import { BlankState } from '@/shared/components/BlankState';
import { Button } from '@/shared/components/Button';
import { TextField } from '@/shared/components/TextField';
import { plainText } from '@/shared/plain-text';

import { useListLength } from '../hooks/useListLength';
import { EntryList } from './EntryList';

/** Fewer than this are found by eye. */
const SEARCH_FROM = 10;

export function WaypointList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, reset } = useForm({ defaultValues: { search: '' } });
  const words = plainText(useWatch({ control, name: 'search' })).match(/\S+/g);
  const [count, onEndReached] = useListLength();
  const { waypoints, error, full } = useWaypoints(words ? Infinity : count);
  const found = waypoints?.filter(
    ({ name }) => words?.every((word) => plainText(name).includes(word)) ?? true,
  );
  const blank = words ? 'noMatch' : 'none';

  function openNewWaypointForm(): void {
    // An active search would hide the new waypoint after it is saved.
    reset();
    navigation.navigate('NewWaypoint');
  }

  return (
    <EntryList
      section="waypoints"
      entries={found}
      error={error}
      onEndReached={onEndReached}
      card={(waypoint) => <WaypointCard waypoint={waypoint} />}
      head={
        <>
          {full ? (
            <WaypointLimit />
          ) : (
            <Button icon={MapPinPlus} label={t('waypoints.add')} onPress={openNewWaypointForm} />
          )}
          {(words || (waypoints && waypoints.length >= SEARCH_FROM)) && (
            <TextField
              control={control}
              name="search"
              label={t('waypoints.search')}
              inputMode="search"
              autoCorrect={false}
            />
          )}
        </>
      }
      empty={
        (words || !full) && (
          <BlankState
            icon={MapPin}
            title={t(`waypoints.${blank}.title`)}
            message={t(`waypoints.${blank}.message`)}
          />
        )
      }
    />
  );
}
