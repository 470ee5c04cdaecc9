import { type ReactElement, type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { isKnownCause, useExplain } from '@/shared/i18n/useExplain';
import { palette, radius, space, tones, touch, typeScale } from '@/shared/theme';

import { Text } from './Text';

interface Props<Values extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  /** What to say when the form's rules refuse this field. Without it, the rule's own message or code is used. */
  invalid?: string;
  hint?: string;
  /** An `IconButton` inside the box. */
  accessory?: ReactNode;
}

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  invalid,
  hint,
  accessory,
  ...input
}: Props<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const explain = useExplain();
  const code = error?.message ?? '';
  return (
    <View style={styles.field}>
      <Text variant="label" color={palette.muted}>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error && styles.refused]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur();
          }}
          placeholderTextColor={palette.muted}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {accessory}
      </View>
      {error ? (
        <Text variant="caption" role="alert" color={tones.danger.onSoft}>
          {invalid ?? (isKnownCause(code) ? explain({ code }) : code)}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radius.button,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.navy },
  refused: { borderColor: tones.danger.onSoft },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.regular,
    paddingHorizontal: space.md,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
});
