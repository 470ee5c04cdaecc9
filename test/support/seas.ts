import { loadSeas } from '../../tools/seas';

const bandOf = (lat) => Math.floor((lat + 90) * 10);

/** The edges of the seas' outline that reach into each tenth of a degree of latitude. */
const bands = Array.from({ length: bandOf(90) + 1 }, () => []);
for (const ring of loadSeas().coordinates.flat()) {
  for (let at = 1; at < ring.length; at++) {
    const edge = ring[at][1] < ring[at - 1][1] ? [ring[at], ring[at - 1]] : [ring[at - 1], ring[at]];
    for (let band = bandOf(edge[0][1]); band <= bandOf(edge[1][1]); band++) bands[band].push(edge);
  }
}

/** Asks the uncut outline, with none of the code that makes or draws the chart's tiles. */
export function isSea({ lat, lon }) {
  const crossed = bands[bandOf(lat)].filter(
    ([low, high]) =>
      low[1] <= lat &&
      lat < high[1] &&
      lon < low[0] + ((lat - low[1]) * (high[0] - low[0])) / (high[1] - low[1]),
  );
  return crossed.length % 2 === 1;
}
