import { z } from 'zod';

import type { LatLon } from './geo.ts';

export type PositionProblem =
  | 'empty'
  | 'unreadable'
  | 'incomplete'
  | 'unclear_split'
  | 'no_hemisphere'
  | 'same_axis'
  | 'sign_conflict'
  | 'minutes_range'
  | 'latitude_range'
  | 'longitude_range';

export type PositionReading = { ok: true; position: LatLon } | { ok: false; problem: PositionProblem };

/** One coordinate as it was written. */
interface Angle {
  axis?: 'lat' | 'lon';
  hemisphere?: string;
  sign?: string;
  /** Degrees, then any minutes and seconds. */
  parts: number[];
}

const LONGEST_TEXT = 120;

function word(spellings: string): RegExp {
  return new RegExp(`(?<![a-zA-Z])(?:${spellings})(?![a-zA-Z])\\.?`, 'g');
}

/** Applied in order to lower-case text. What they recognise becomes capitals and ° ' " marks. */
const SPELLINGS: [RegExp, string][] = [
  [/^geo:|[()[\]{}:=@\u200b-\u200f\u202a-\u202e]|\.$/g, ' '],
  [/[−–—‐‑]/g, '-'],
  [/[º˚*]/g, '°'],
  [/[′’‘´`]/g, "'"],
  [/[″”“]|''/g, '"'],
  // In 42d10m50sN the s is for seconds, not south.
  [/(m\s*[\d.,]+)s(?=\s*[nsewol])/g, '$1"'],
  [word('d|deg|degrees?|grados?|graus?'), '°'],
  [word('m|min|minutes?|minutos?'), "'"],
  [word('sec|seg|seconds?|segundos?'), '"'],
  [word('lat|latitude?'), 'LAT'],
  [word('lon|long|lng|longitude?'), 'LON'],
  [word('n|north|norte'), 'N'],
  [word('s|south|sur|sul'), 'S'],
  [word('e|l|east|l?este'), 'E'],
  [word('w|o|west|oeste'), 'W'],
  [/\s+/g, ' '],
  // Charts put the mark before the decimals: 10'.84 N.
  [/(['"])([.,]\d+)(?= ?[NSEW])/g, '$2$1'],
  // A receiver's 4210.84,N,00902.31,W.
  [/,([NS],.*),([EW])/, '$1$2'],
  // After a hemisphere, a dash that does not hug the next number alone parts the two coordinates.
  [/([\d°'"] ?[NSEW])(?:- ?| - )/, '$1 '],
];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const NEXT = String.raw`(?:(?<!\d) ?|[ -])`;
const ANGLE = new RegExp(
  `^(LAT|LON)? ?([NSEW])? ?([+-])?${NUMBER}(?: ?°)?` +
    `(?:${NEXT}${NUMBER}(?: ?')?(?:${NEXT}${NUMBER}(?: ?")?)?)? ?([NSEW])?$`,
);
/** Degrees, minutes and seconds run together: 4210.84N, 0090219W. */
const RUN_TOGETHER = { lat: /^(\d{2})(\d{2})?(\d{2}(?:\.\d+)?)$/, lon: /^(\d{3})(\d{2})?(\d{2}(?:\.\d+)?)$/ };

function readAngle(text: string): Angle | null {
  const match = ANGLE.exec(text.trim());
  if (!match) return null;
  const [, label, before, sign, degrees, minutes, seconds, after] = match as (string | undefined)[];
  const hemisphere = before ?? after;
  const labelled = label?.toLowerCase() as Angle['axis'];
  const axis = hemisphere ? ('NS'.includes(hemisphere) ? 'lat' : 'lon') : labelled;
  if ((before && after) || (labelled && labelled !== axis)) return null;

  const written = [degrees, minutes, seconds].flatMap((part) => part?.replace(',', '.') ?? []);
  if (written.slice(0, -1).some((part) => part.includes('.'))) return null;
  const packed = axis && hemisphere && !minutes ? RUN_TOGETHER[axis].exec(written[0]) : null;
  return { axis, hemisphere, sign, parts: (packed?.slice(1).filter(Boolean) ?? written).map(Number) };
}

/** Every way to cut the text into two coordinates. A comma may be the cut, or a decimal mark. */
function readPairs(text: string): [Angle, Angle][] {
  const pairs = new Map<string, [Angle, Angle]>();
  for (let cut = 1; cut < text.length; cut++) {
    if (/^\d[\d-]/.test(text.slice(cut - 1))) continue;
    const first = readAngle(text.slice(0, cut));
    const second = readAngle(text.slice(cut).replace(/^[,;/|]/, ''));
    if (first && second) pairs.set(JSON.stringify([first, second]), [first, second]);
  }
  return [...pairs.values()];
}

/** People write both coordinates the same way, and a lone letter between them belongs to the first. */
function isUsual([first, second]: [Angle, Angle]): boolean {
  return first.parts.length === second.parts.length && !(second.hemisphere && !first.hemisphere);
}

function problemWith({ hemisphere, sign, parts }: Angle, other: Angle): PositionProblem | null {
  if (parts.slice(1).some((part) => part >= 60)) return 'minutes_range';
  if (hemisphere && sign && 'SW'.includes(hemisphere) !== (sign === '-')) return 'sign_conflict';
  // No sign means north or east only in plain decimal degrees, or beside a coordinate that has one.
  const usesSigns = !other.hemisphere && (other.sign || parts.length + other.parts.length === 2);
  return hemisphere || sign || usesSigns ? null : 'no_hemisphere';
}

function degreesOf({ hemisphere, sign, parts }: Angle): number {
  const size = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? 0 - size : size;
}

function interpret(typed: string): LatLon | PositionProblem {
  if (!typed) return 'empty';
  if (typed.length > LONGEST_TEXT) return 'unreadable';
  const text = SPELLINGS.reduce((so, [from, to]) => so.replace(from, to), typed.toLowerCase()).trim();

  const all = readPairs(text);
  const lone = readAngle(text);
  if (lone && (lone.axis || lone.parts.length === 1 || all.length === 0 || /°[^°]+$/.test(text)))
    return 'incomplete';
  if (all.length === 0) return 'unreadable';
  const pairs = all.length === 1 ? all : all.filter(isUsual);
  if (pairs.length !== 1) return 'unclear_split';

  const [[first, second]] = pairs;
  if (first.axis && first.axis === second.axis) return 'same_axis';
  const problem = problemWith(first, second) ?? problemWith(second, first);
  if (problem) return problem;
  const swapped = first.axis === 'lon' || second.axis === 'lat';
  const [lat, lon] = (swapped ? [second, first] : [first, second]).map(degreesOf);
  if (Math.abs(lat) > 90) return 'latitude_range';
  return Math.abs(lon) > 180 ? 'longitude_range' : { lat, lon };
}

/** Reads a position as people write it in English, Spanish or Portuguese, where O is west and L is east. */
export function parsePosition(typed: string): PositionReading {
  const result = interpret(typed.trim());
  return typeof result === 'string' ? { ok: false, problem: result } : { ok: true, position: result };
}

export const positionTextSchema = z.string().transform((typed, context) => {
  const reading = parsePosition(typed);
  if (reading.ok) return reading.position;
  context.addIssue(reading.problem);
  return z.NEVER;
});
