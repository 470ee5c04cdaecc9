import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The field's value is an ISO time, or empty. In a browser it is the typed text while that cannot be read. */
export interface DateTimeFieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  /** What to say when the form's rules refuse the time. */
  invalid?: string;
  /** Offers a button that empties it. */
  optional?: boolean;
}
