import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useFormat } from '@/shared/i18n/useFormat';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { palette, space, tones, touch } from '@/shared/theme';

import { Button } from './Button';
import type { DateTimeFieldProps } from './date-time-field';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Each has the 24-hour clock that the rest of the app shows. */
const PICKER_LOCALES = { en: 'en-GB', es: 'es-ES', pt: 'pt-PT' };

export function DateTimeField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  invalid,
  optional,
}: DateTimeFieldProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const choose = (_: unknown, at: Date): void => onChange(at.toISOString());

  function open(): void {
    const current = value ? new Date(value) : new Date();
    // iOS draws its picker in place, as soon as there is a time to show.
    if (Platform.OS === 'ios') return choose(null, current);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: current,
      onValueChange: (_, day) =>
        DateTimePickerAndroid.open({ mode: 'time', is24Hour: true, value: day, onValueChange: choose }),
    });
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color={palette.muted}>
        {label}
      </Text>
      <View style={styles.row}>
        {value && Platform.OS === 'ios' ? (
          <DateTimePicker
            accessibilityLabel={label}
            mode="datetime"
            display="compact"
            themeVariant="light"
            accentColor={palette.blue}
            locale={PICKER_LOCALES[language]}
            value={new Date(value)}
            onValueChange={choose}
          />
        ) : (
          <Button
            variant="secondary"
            icon={CalendarClock}
            label={value ? `${format.day(value)} ${format.time(value)}` : t('dateTime.choose')}
            onPress={open}
            style={styles.grow}
          />
        )}
        {optional && value ? (
          <IconButton icon={X} label={t('dateTime.clear')} onPress={() => onChange('')} />
        ) : null}
      </View>
      {error && (
        <Text variant="caption" role="alert" color={tones.danger.onSoft}>
          {invalid ?? t('dateTime.choose')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { minHeight: touch.regular, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
