import { positionTextSchema } from '@domain/coordinates';
import { type LatLon, latLonSchema } from '@domain/geo';
import { formatPosition } from '@domain/notation';
import { waypointNameSchema } from '@domain/waypoint';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const waypointFormSchema = z
  .object({ name: waypointNameSchema, position: positionTextSchema, exact: latLonSchema.optional() })
  // The field rounds to 18 m. While it still reads as the point that filled it, that point is kept whole.
  .transform(({ name, position, exact }) => ({
    name,
    position: exact && formatPosition(exact) === formatPosition(position) ? exact : position,
  }));

export type WaypointValues = z.output<typeof waypointFormSchema>;

export function useWaypointForm(
  name = '',
  exact?: LatLon,
): UseFormReturn<z.input<typeof waypointFormSchema>, unknown, WaypointValues> {
  return useForm({
    resolver: zodResolver(waypointFormSchema),
    defaultValues: { name, position: exact ? formatPosition(exact) : '', exact },
  });
}
