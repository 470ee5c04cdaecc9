import { parsePosition, positionTextSchema } from '@domain/coordinates';
import type { LatLon } from '@domain/geo';
import { LIMITS } from '@domain/limits';
import { formatPosition } from '@domain/notation';
import { textSchema } from '@domain/wire';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

const reportFormSchema = z.object({
  position: positionTextSchema,
  targetType: z.enum(['person', 'vessel']),
  note: textSchema(LIMITS.noteCharacters),
});
type Typed = z.input<typeof reportFormSchema>;

interface ReportForm extends Pick<Typed, 'targetType' | 'note'> {
  form: UseFormReturn<Typed, unknown, z.output<typeof reportFormSchema>>;
  point: LatLon | null;
  /** Whether the point is the user's choice. Until it is, it follows the boat. */
  chosen: boolean;
  choose: (point: LatLon) => void;
}

export function useReportForm(own: LatLon | null): ReportForm {
  const ownText = own ? formatPosition(own) : '';
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { position: ownText, targetType: 'person' as const, note: '' },
  });
  const { control, resetField, setValue } = form;
  const [position, targetType, note] = useWatch({ control, name: ['position', 'targetType', 'note'] });
  const chosen = useFormState({ control }).dirtyFields.position === true;

  useEffect(() => {
    if (!chosen) resetField('position', { defaultValue: ownText });
  }, [chosen, ownText, resetField]);

  const read = parsePosition(position);
  return {
    form,
    targetType,
    note,
    chosen,
    point: read.ok ? read.position : null,
    choose: (point) =>
      setValue('position', formatPosition(point), { shouldDirty: true, shouldValidate: true }),
  };
}
