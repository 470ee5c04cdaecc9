import { GLYPH_UNITS, GLYPHS } from './glyphs.ts';
import type { Outline } from './raster.ts';

// Every shape runs clockwise, so that those filled together merge.

export interface Spot {
  x: number;
  y: number;
}

export interface Rectangle extends Spot {
  width: number;
  height: number;
}

export function rectangle({ x, y, width, height }: Rectangle): Outline[] {
  return [[x, y, x + width, y, x + width, y + height, x, y + height]];
}

export function disc({ x, y }: Spot, radius: number): Outline[] {
  const corners = radius > 2 ? 24 : 8;
  const angles = Array.from({ length: corners }, (_, corner) => (2 * Math.PI * corner) / corners);
  return [angles.flatMap((angle) => [x + radius * Math.cos(angle), y + radius * Math.sin(angle)])];
}

/** A straight stroke with square ends. */
export function bar(from: Spot, to: Spot, width: number): Outline[] {
  const reach = width / 2 / Math.hypot(to.x - from.x, to.y - from.y);
  if (!Number.isFinite(reach)) return [];
  const x = (to.y - from.y) * reach;
  const y = (from.x - to.x) * reach;
  return [[from.x + x, from.y + y, to.x + x, to.y + y, to.x - x, to.y - y, from.x - x, from.y - y]];
}

/** A stroke with round ends and corners. */
export function stroke(spots: readonly Spot[], width: number): Outline[] {
  return spots.flatMap((spot, at) => [...disc(spot, width / 2), ...bar(spots[at - 1] ?? spot, spot, width)]);
}

export function dashedRing(corners: readonly Spot[], width: number, dash: number): Outline[] {
  const dashes: Outline[] = [];
  const period = dash * 1.7;
  let start = 0;
  corners.forEach((from, at) => {
    const to = corners[(at + 1) % corners.length];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const along = (distance: number): Spot => {
      const share = Math.min(1, Math.max(0, distance / length));
      return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
    };
    for (; start < length; start += period) dashes.push(...bar(along(start), along(start + dash), width));
    // The last dash may go on round the corner.
    start -= length + period;
  });
  return dashes;
}

function glyphsOf(text: string): (readonly [advance: number, contours: string])[] {
  return Array.from(text.replace(/\s/g, ' '), (character) => GLYPHS[character] ?? GLYPHS['?']);
}

export function textWidth(text: string, size: number): number {
  return (glyphsOf(text).reduce((sum, [advance]) => sum + advance, 0) * size) / GLYPH_UNITS;
}

/** One line from the left end of its baseline, made smaller if it would be wider than `room`. */
export function lettering(text: string, { x, y }: Spot, size: number, room = Infinity): Outline[] {
  const scale = Math.min(size, room / textWidth(text, 1)) / GLYPH_UNITS;
  let pen = 0;
  return glyphsOf(text).flatMap(([advance, contours]) => {
    const left = pen;
    pen += advance;
    return (contours.match(/[^|]+/g) ?? []).map((contour) =>
      contour.split(' ').map((unit, at) => (at % 2 ? y - +unit * scale : x + (left + +unit) * scale)),
    );
  });
}
