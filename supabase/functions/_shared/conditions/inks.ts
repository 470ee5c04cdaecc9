import type { Colour } from '../domain/picture/raster.ts';

/** First in a tile's palette, and transparent. It is far from every other colour, so no blend falls on it. */
export const CLEAR: Colour = [255, 0, 255];
export const DARK: Colour = [22, 38, 63];
export const LIGHT: Colour = [255, 255, 255];
