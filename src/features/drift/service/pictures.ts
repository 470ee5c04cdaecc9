import type { DriftRun } from '@domain/drift';
import { courseSpan, HOUR_MS } from '@domain/drift-course';
import { drawBackdrop } from '@domain/picture/backdrop';
import { drawDrift, drawFootnotes, FOOTNOTE_HEIGHT, footnotes } from '@domain/picture/drift-picture';
import { frameDrift, PICTURE, STILL_PIXELS_PER_POINT } from '@domain/picture/frame';
import type { Raster } from '@domain/picture/raster';
import type { ReaderFormat } from '@domain/reader-format';
import { strFromU8 } from 'fflate';
import { GIFEncoder } from 'gifenc';

import { seasInView } from '@/shared/chart';

const GIF_PIXELS_PER_POINT = 1.5;
const MOST_GIF_STEPS = 24;
const STEP_MS = 200;
const LAST_FRAME_MS = 3000;

/** From the chart's bundled coast, so that it needs no signal. */
async function backdropOf(drift: DriftRun, pixelsPerPoint: number, height?: number): Promise<Raster> {
  const frame = frameDrift(drift);
  const pieces = await seasInView(frame.box);
  await letTheScreenRun();
  return drawBackdrop(frame, { encloses: 'sea', pieces }, pixelsPerPoint, height);
}

function letTheScreenRun(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The whole drift, as an address for an `Image`. */
export async function driftStill(drift: DriftRun, format: ReaderFormat): Promise<string> {
  const picture = drawDrift(await backdropOf(drift, STILL_PIXELS_PER_POINT), drift, format);
  await letTheScreenRun();
  return `data:image/png;base64,${btoa(strFromU8(picture.png(), true))}`;
}

/** The drift hour by hour, resting on the whole of it at the end. Null if it was stopped. */
export async function driftGif(
  drift: DriftRun,
  format: ReaderFormat,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (share: number) => void },
): Promise<Uint8Array | null> {
  const { from, to } = courseSpan(drift);
  const stride = Math.ceil((to - from) / HOUR_MS / MOST_GIF_STEPS) * HOUR_MS;
  const times = Array.from({ length: Math.ceil((to - from) / stride) }, (_, step) => from + step * stride);
  const frames = [...times, to, undefined];
  const notes = footnotes(drift, format);
  const backdrop = await backdropOf(
    drift,
    GIF_PIXELS_PER_POINT,
    PICTURE.height + notes.length * FOOTNOTE_HEIGHT,
  );
  const gif = GIFEncoder();
  for (const [index, time] of frames.entries()) {
    const picture = drawDrift(backdrop, drift, format, time);
    drawFootnotes(picture, notes);
    const { pixels, width, height, palette } = picture;
    gif.writeFrame(pixels, width, height, { palette, delay: time === undefined ? LAST_FRAME_MS : STEP_MS });
    onProgress((index + 1) / frames.length);
    await letTheScreenRun();
    if (signal.aborted) return null;
  }
  gif.finish();
  return gif.bytes();
}
