import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateTimeFieldProps } from '@/shared/components/date-time-field';
import { DateTimeField } from '@/shared/components/DateTimeField';
import { Text } from '@/shared/components/Text';
import { notifications } from '@/shared/device/notifications';
import { space } from '@/shared/theme';

import { FURTHEST_RETURN_DAYS } from '../forms';

export function ReturnField<Values extends FieldValues, Parsed>(
  field: Pick<DateTimeFieldProps<Values, Parsed>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const access = useQuery({ queryKey: ['notification-access'], queryFn: notifications.access }).data;
  const notificationsOff = access && access.level !== 'granted';
  return (
    <View style={styles.field}>
      <DateTimeField
        {...field}
        optional
        label={t('trip.returnAt')}
        invalid={t('trip.returnInvalid', { days: FURTHEST_RETURN_DAYS })}
      />
      <Text variant="caption">
        {t(notificationsOff ? 'trip.returnHintNoNotifications' : 'trip.returnHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
