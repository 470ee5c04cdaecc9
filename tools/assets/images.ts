import { readFile } from 'node:fs/promises';

import { initWasm, Resvg } from '@resvg/resvg-wasm';

const NAVY = '#16263F';

/** A V rising from the waves with a signal between its arms, centred on 0,0 within a radius of 50. */
const MARK = `
  <g fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-31 -17 L0 19 L31 -17" stroke-width="11"/>
    <circle cy="-15" r="7.5" fill="#fff" stroke="none"/>
    <path d="M-11.3 -27.7 A17 17 0 0 1 11.3 -27.7 M-18 -35.2 A27 27 0 0 1 18 -35.2" stroke-width="4.6"/>
    <path d="M-32 33 q8 7 16 0 q8 7 16 0 q8 7 16 0 q8 7 16 0" stroke-width="5.4"/>
  </g>`;

/** `span` is the share of the picture's width that the mark's circle takes. */
function picture(pixels: number, span: number, cornerRadius?: number): Uint8Array {
  const ground =
    cornerRadius === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${NAVY}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">
    ${ground}<g transform="scale(${span})">${MARK}</g>
  </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render().asPng();
}

export async function imageFiles(): Promise<Record<string, Uint8Array>> {
  await initWasm(await readFile(require.resolve('@resvg/resvg-wasm/index_bg.wasm')));
  return {
    'images/icon.png': picture(1024, 0.8, 0),
    // Android's launchers may cut away all but a circle of 61% of the width.
    'images/adaptive-icon.png': picture(1024, 0.54),
    'images/splash.png': picture(1024, 1),
    'images/favicon.png': picture(96, 0.92, 22),
    // Android keeps only this one's outline, so it is white on nothing.
    'images/notification-icon.png': picture(96, 1.08),
  };
}
