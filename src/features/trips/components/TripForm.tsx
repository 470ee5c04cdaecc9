import type { Contact } from '@domain/contacts';
import { LIMITS } from '@domain/limits';
import type { TripInterval } from '@domain/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LapsedNotice } from '@/features/auth';
import { Button } from '@/shared/components/Button';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { TextField } from '@/shared/components/TextField';
import { useLocationAccess } from '@/store/usePositionStore';
import { useTripStore } from '@/store/useTripStore';

import { tripFormSchema } from '../forms';
import { getLocationProblem } from '../location-problem';
import { trips } from '../service';
import { BrowserNotice } from './BrowserNotice';
import { ContactChoice } from './ContactChoice';
import { IntervalChips } from './IntervalChips';
import { LocationBlock } from './LocationBlock';
import { ReturnField } from './ReturnField';

interface Props {
  contacts: Contact[];
  intervalS: TripInterval;
}

export function TripForm({ contacts, intervalS }: Props): ReactElement {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const lastChosen = useTripStore(({ ended }) => ended?.contactIds);
  const hasActiveTrip = useTripStore(({ trip }) => trip !== null);
  const linked = contacts.map(({ link_id }) => link_id);
  const stillLinked = (ids: string[]): string[] => ids.filter((id) => linked.includes(id));
  const { control, handleSubmit, getValues, setValue, resetField } = useForm({
    resolver: zodResolver(tripFormSchema),
    defaultValues: { contactIds: stillLinked(lastChosen ?? linked), intervalS, returnAt: '', aboard: '' },
  });
  const { errors, dirtyFields } = useFormState({ control });
  const begin = useMutation({ mutationFn: trips.begin });

  // The form opens with the cached profile, whose default interval may then be updated.
  useEffect(() => {
    if (!dirtyFields.intervalS) resetField('intervalS', { defaultValue: intervalS });
  }, [intervalS, dirtyFields.intervalS, resetField]);

  function submit(): void {
    setValue('contactIds', stillLinked(getValues('contactIds')));
    void handleSubmit((plan) => begin.mutate(plan))();
  }

  return (
    <Page
      title={t('trip.start')}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Notice message={t(errors.contactIds ? 'trip.chooseContact' : 'trip.checkFields')} />
          )}
          <Problem error={begin.error} />
          <Button
            icon={Navigation}
            label={t('trip.start')}
            disabled={!access || getLocationProblem(access) !== null}
            busy={begin.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {access && <LocationBlock access={access} />}
      <LapsedNotice />
      <Controller
        control={control}
        name="contactIds"
        render={({ field }) => (
          <ContactChoice contacts={contacts} chosen={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="intervalS"
        render={({ field }) => (
          <IntervalChips label={t('trip.interval')} value={field.value} onChange={field.onChange} />
        )}
      />
      <ReturnField control={control} name="returnAt" />
      <TextField
        control={control}
        name="aboard"
        label={t('trip.aboard')}
        inputMode="numeric"
        maxLength={20}
        invalid={t('trip.aboardInvalid', { limit: LIMITS.aboard })}
      />
      <BrowserNotice />
      <DiscardGuard unsaved={!hasActiveTrip && Boolean(dirtyFields.returnAt || dirtyFields.aboard)} />
    </Page>
  );
}
