import { positionTextSchema } from '@domain/coordinates';
import { type DriftObject, driftRequestSchema } from '@domain/drift';
import type { LatLon } from '@domain/geo';
import { formatPosition } from '@domain/notation';
import { zodResolver } from '@hookform/resolvers/zod';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const driftFormSchema = driftRequestSchema.pick({ start_at: true, object_type: true }).extend({
  start: positionTextSchema,
  hours: z
    .string()
    .transform((typed) => Number(/^\s*(\d+)([.,]0*)?\s*(h[a-z]*\.?)?\s*$/i.exec(typed)?.[1]))
    .pipe(driftRequestSchema.shape.hours),
});

export type DriftChoice = z.output<typeof driftFormSchema>;
export type DriftForm = UseFormReturn<z.input<typeof driftFormSchema>, unknown, DriftChoice>;

interface Opening {
  start?: LatLon;
  startAt?: string;
  objectType?: DriftObject;
  hours?: number;
}

export function useDriftForm({ start, startAt, objectType = 'person', hours = 24 }: Opening): DriftForm {
  const [opened] = useState(() => startOfMinute(Date.now()).toISOString());
  return useForm({
    resolver: zodResolver(driftFormSchema),
    defaultValues: {
      start: start ? formatPosition(start) : '',
      start_at: startAt ?? opened,
      object_type: objectType,
      hours: String(hours),
    },
  });
}
