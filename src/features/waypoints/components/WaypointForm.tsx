import type { LatLon } from '@domain/geo';
import { formatPosition } from '@domain/notation';
import { WAYPOINT_NAME_CHARACTERS } from '@domain/waypoint';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionPicker } from '@/shared/chart';
import { Button } from '@/shared/components/Button';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { Page } from '@/shared/components/Page';
import { PositionField } from '@/shared/components/PositionField';
import { Problem } from '@/shared/components/Problem';
import { TextField } from '@/shared/components/TextField';
import { useOwnFix } from '@/store/usePositionStore';

import { useWaypointForm, type WaypointValues } from '../hooks/useWaypointForm';

interface Props extends Partial<WaypointValues> {
  title: string;
  save: UseMutationResult<void, Error, WaypointValues>;
}

export function WaypointForm({ title, name, position, save }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const own = useOwnFix(focused);
  const { control, handleSubmit, setValue } = useWaypointForm(name, position);
  const { isDirty } = useFormState({ control });
  const text = useWatch({ control, name: 'position' });

  const done = focused && save.isSuccess;
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  function choose(chosen: LatLon): void {
    setValue('exact', chosen);
    setValue('position', formatPosition(chosen), { shouldValidate: true, shouldDirty: true });
  }

  return (
    <Page
      title={title}
      footer={
        <>
          <Problem error={save.error} />
          <Button
            label={t('common.save')}
            busy={save.isPending || save.isSuccess}
            onPress={handleSubmit((values) => save.mutate(values))}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('waypoints.name')}
        invalid={t('waypoints.badName', { limit: WAYPOINT_NAME_CHARACTERS })}
        autoComplete="off"
      />
      <PositionField control={control} name="position" />
      <PositionPicker
        chartLabel={t('waypoints.pickChart')}
        kind="waypoint"
        text={text}
        own={own}
        onChoose={choose}
      />
      <DiscardGuard unsaved={isDirty && !save.isSuccess} />
    </Page>
  );
}
