import { CHART, INKS } from './frame.ts';
import type { Raster } from './raster.ts';
import { lettering, type Rectangle, type Spot, stroke, textWidth } from './shapes.ts';

const TEXT = 11;
const HEIGHT = 16;
const SIDE = 5;
const GAP = 9;
/** Beside the mark if there is room, then at its corners, then over or under it. */
const SIDES = [
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, 1],
  [1, 1],
  [-1, -1],
  [0, -1],
  [0, 1],
];

function overlap(a: Rectangle, b: Rectangle): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function inChart({ x, y, width, height }: Rectangle): boolean {
  return x >= CHART.x && x + width <= CHART.width && y >= CHART.y && y + height <= CHART.y + CHART.height;
}

export function squareAround({ x, y }: Spot, reach: number): Rectangle {
  return { x: x - reach, y: y - reach, width: 2 * reach, height: 2 * reach };
}

/** The first two, and those of the rest that are far enough from the others for a label to name only one. */
export function wellApart<Label extends { mark: Spot }>(labels: readonly Label[]): Label[] {
  const kept = labels.slice(0, 2);
  for (const label of labels.slice(2)) {
    const { x, y } = label.mark;
    if (kept.every(({ mark }) => Math.hypot(mark.x - x, mark.y - y) > HEIGHT + SIDE)) kept.push(label);
  }
  return kept;
}

/** Puts each label by its mark, clear of `occupied` and of the labels before it. One with no room is left out. */
export function placeLabels(
  labels: readonly { text: string; mark: Spot }[],
  occupied: readonly Rectangle[],
): { text: string; place: Rectangle }[] {
  const taken = [...occupied];
  return labels.flatMap(({ text, mark }) => {
    const width = textWidth(text, TEXT) + 2 * SIDE;
    const place = SIDES.map(([right, down]) => {
      const gap = right && down ? GAP * 0.7 : GAP;
      return {
        x: mark.x - width / 2 + right * (width / 2 + gap),
        y: mark.y - HEIGHT / 2 + down * (HEIGHT / 2 + gap),
        width,
        height: HEIGHT,
      };
    }).find((each) => inChart(each) && !taken.some((other) => overlap(each, other)));
    if (!place) return [];
    taken.push(place);
    return { text, place };
  });
}

export function drawLabel(raster: Raster, text: string, { x, y, width, height }: Rectangle): void {
  const middle = y + height / 2;
  const ends = [x + height / 2, x + width - height / 2].map((end) => ({ x: end, y: middle }));
  raster.fill(stroke(ends, height), INKS.white);
  raster.fill(lettering(text, { x: x + SIDE, y: middle + TEXT * 0.36 }, TEXT), INKS.navy);
}
