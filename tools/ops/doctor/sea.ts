import type { Grid } from '../../../supabase/functions/_shared/sea/grid.ts';
import { DAY_MS, lastOf } from '../../../supabase/functions/_shared/sea/series.ts';
import { minuteOf } from '../../sea/report';
import { type Finding, ok, problem, warning } from './finding';

const IMPORT = 'Run `npm run ops -- sea import FILE…`.';

/** A drift needs both currents and wind, and the longest one needs three days of them. */
export function judgeSeaData(grids: Pick<Grid, 'field' | 'demo' | 'times'>[], now: number): Finding {
  const reach = (['current', 'wind'] as const).map((field) => {
    const real = grids.filter((grid) => grid.field === field && !grid.demo);
    return { field, end: Math.max(...real.map(({ times }) => lastOf(times))) };
  });
  const lacking = reach.filter(({ end }) => !(end > now)).map(({ field }) => field);
  if (lacking.length > 0) return problem(`There is no real forecast of ${lacking.join(' or ')}. ${IMPORT}`);

  const end = Math.min(...reach.map((each) => each.end));
  return end < now + 3 * DAY_MS
    ? warning(`Currents and wind reach only ${minuteOf(end)}. ${IMPORT}`)
    : ok(`Currents and wind reach ${minuteOf(end)}.`);
}
