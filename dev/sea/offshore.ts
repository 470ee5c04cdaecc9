import { evenAxis } from '../../supabase/functions/_shared/sea/axis.ts';
import { type Box, widen } from '../../supabase/functions/_shared/sea/box.ts';
import { landMask } from '../../supabase/functions/_shared/sea/land.ts';
import { landIn } from '../../tools/sea/coastline';

const KM_PER_DEGREE = 111.2;

/** For a square grid over a box, each node's distance to the coast in km: negative on land. */
export async function distancesOffshore(box: Box, side: number): Promise<Float32Array> {
  const land = await landIn(widen(box, 1000));
  const mask = landMask(land, evenAxis(box.south, box.north, side), evenAxis(box.west, box.east, side));
  const rowKm = ((box.north - box.south) / (side - 1)) * KM_PER_DEGREE;
  const columnKm =
    ((box.east - box.west) / (side - 1)) *
    KM_PER_DEGREE *
    Math.cos(((box.south + box.north) / 360) * Math.PI);
  const shore = [...mask.keys()]
    .filter(
      (node) => mask[node] === 1 && [node - 1, node - side, node + side].some((next) => mask[next] === 0),
    )
    .map((node) => ({ y: Math.floor(node / side) * rowKm, x: (node % side) * columnKm }));
  return Float32Array.from(mask, (isLand, node) => {
    const [y, x] = [Math.floor(node / side) * rowKm, (node % side) * columnKm];
    let least = Infinity;
    for (const point of shore) least = Math.min(least, (point.y - y) ** 2 + (point.x - x) ** 2);
    return isLand ? -0.5 - Math.sqrt(least) : Math.sqrt(least) - 0.5;
  });
}
