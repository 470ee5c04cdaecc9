import { formatPosition } from '@domain/notation';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PositionPicker } from '@/shared/chart';
import { useOwnFix } from '@/store/usePositionStore';

import type { DriftForm } from '../hooks/useDriftForm';

export function StartPicker({ form: { control, setValue } }: { form: DriftForm }): ReactElement {
  const { t } = useTranslation();
  const own = useOwnFix(useIsFocused());
  const text = useWatch({ control, name: 'start' });
  return (
    <PositionPicker
      chartLabel={t('drift.form.chart')}
      kind="incident"
      text={text}
      own={own}
      onChoose={(position) => setValue('start', formatPosition(position), { shouldValidate: true })}
    />
  );
}
