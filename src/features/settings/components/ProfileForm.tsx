import { type Profile, profileFormSchema } from '@domain/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfileChange } from '@/features/account';
import { Button } from '@/shared/components/Button';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { Problem } from '@/shared/components/Problem';
import { TextField } from '@/shared/components/TextField';

export function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { mutate, error, isPending, isSuccess } = useProfileChange();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      display_name: profile.display_name,
      phone: profile.phone ?? '',
      vessel_name: profile.vessel_name ?? '',
    },
  });
  const { isDirty } = useFormState({ control });
  const save = handleSubmit((form) =>
    mutate({ ...form, phone: form.phone || null, vessel_name: form.vessel_name || null }),
  );

  // goBack pops the top screen, which is an incoming alert if one opened during the save.
  useEffect(() => {
    if (isSuccess && isFocused) navigation.goBack();
  }, [isSuccess, isFocused, navigation]);

  return (
    <>
      <TextField
        control={control}
        name="display_name"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('settings.profile.phone')}
        hint={t('settings.profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="vessel_name"
        label={t('settings.profile.vessel')}
        hint={t('settings.profile.vesselHint')}
        autoCapitalize="words"
      />
      <Problem error={error} />
      <Button label={t('common.save')} busy={isPending} onPress={save} />
      <DiscardGuard unsaved={isDirty && !isSuccess} />
    </>
  );
}
