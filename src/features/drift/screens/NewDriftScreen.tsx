import { latLonSchema } from '@domain/geo';
import { useIsFocused } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { DiscardGuard } from '@/shared/components/DiscardGuard';
import { Page } from '@/shared/components/Page';
import { Problem } from '@/shared/components/Problem';
import { Text } from '@/shared/components/Text';
import type { ScreenProps } from '@/shared/navigation/routes';

import { AllowanceLock } from '../components/AllowanceLock';
import { DriftFields } from '../components/DriftFields';
import { StartPicker } from '../components/StartPicker';
import { useClearErrorOnEdit } from '../hooks/useClearErrorOnEdit';
import { useDriftAllowance } from '../hooks/useDriftAllowance';
import { useDriftForm } from '../hooks/useDriftForm';
import { adoptDrift } from '../hooks/useOpenDrift';
import { useRunDrift } from '../hooks/useRunDrift';

export function NewDriftScreen({ navigation, route }: ScreenProps<'NewDrift'>): ReactElement {
  const { t } = useTranslation();
  const allowance = useDriftAllowance();
  const form = useDriftForm({ start: latLonSchema.safeParse(route.params).data });
  const { dirtyFields } = useFormState({ control: form.control });
  const run = useRunDrift(null, adoptDrift);
  useClearErrorOnEdit(form, run);

  // An SOS or an incoming alert may have come up meanwhile, and must stay in front.
  const madeId = useIsFocused() ? run.data?.id : undefined;
  useEffect(() => {
    if (madeId) navigation.replace('Drift', { id: madeId });
  }, [navigation, madeId]);

  const underWay = run.isPending || run.isSuccess;
  if (allowance?.left === 0 && !underWay) {
    return (
      <Page title={t('drift.form.title')}>
        <AllowanceLock {...allowance} />
      </Page>
    );
  }
  return (
    <Page
      title={t('drift.form.title')}
      footer={
        <>
          <Problem error={run.error} />
          <Button
            icon={Route}
            label={t('drift.form.submit')}
            busy={underWay}
            onPress={form.handleSubmit((choice) => run.mutate(choice))}
          />
        </>
      }
    >
      <StartPicker form={form} />
      <DriftFields control={form.control} />
      {allowance && (
        <Text variant="caption">
          {t('drift.form.left', { left: allowance.left, limit: allowance.limit })}
        </Text>
      )}
      <DiscardGuard unsaved={Boolean(dirtyFields.start) && !underWay} />
    </Page>
  );
}
