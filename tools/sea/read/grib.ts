import { fstatSync, readSync } from 'node:fs';

import { wrapBearing } from '@domain/geo';
import { evenAxis } from '../../../supabase/functions/_shared/sea/axis.ts';
import { Scratch } from '../scratch';
import { filterGrib } from './eccodes';
import {
  gridOf,
  identifyMessage,
  listMessages,
  memberOf,
  type Message,
  nameOf,
  ruleFor,
} from './grib-messages';
import { readerOf } from './grib-values';
import { orient } from './orient';
import { isSeabed, type Match } from './quantities';
import { collect, type Contents, damaged, PROJECTED, type Reading, Unusable } from './reading';

interface Series extends Match {
  /** In the file's order. */
  messages: Message[];
}

function instant(date: string, time: string): number {
  const stamp = date + time.padStart(4, '0');
  return Date.parse(stamp.replace(/^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)$/, '$1-$2-$3T$4:$5Z'));
}

const validAt = (message: Message): number => instant(message.validityDate, message.validityTime);
const runAt = (message: Message): number => instant(message.dataDate, message.dataTime);

/** Of several runs' messages for one time, the newest run's. */
function newestRuns(messages: Message[]): Message[] {
  const best = new Map<number, Message>();
  for (const message of messages) {
    const rival = best.get(validAt(message));
    if (!rival || runAt(message) > runAt(rival)) best.set(validAt(message), message);
  }
  return messages.filter((message) => best.get(validAt(message)) === message);
}

async function latitudesOf(path: string, message: Message): Promise<Float64Array> {
  const [first, last] = [
    message.latitudeOfFirstGridPointInDegrees,
    message.latitudeOfLastGridPointInDegrees,
  ].map(Number);
  if (message.gridType !== 'regular_gg') return evenAxis(first, last, Number(message.Nj));
  const lats: number[] = [];
  const rules = ruleFor(message, 'print "[distinctLatitudes%.7f!1]";');
  await filterGrib(path, rules, (line) => lats.push(Number(line)));
  return Float64Array.from(lats).sort((one, other) => (one - other) * (last - first));
}

function longitudesOf(message: Message): Float64Array {
  const first = Number(message.longitudeOfFirstGridPointInDegrees);
  const way = message.iScansNegatively === '1' ? -1 : 1;
  const width = wrapBearing(way * (Number(message.longitudeOfLastGridPointInDegrees) - first)) || 360;
  return evenAxis(first, first + way * width, Number(message.Ni));
}

function describe(series: Series, lats: Float64Array, path: string, newScratch: () => Scratch): Reading {
  const { quantity, rank } = series;
  const messages = newestRuns(series.messages);
  const [first] = messages;
  if (new Set(series.messages.map(memberOf)).size > 1)
    throw new Unusable('it holds several ensemble members; keep one');
  if (!/^regular_(ll|gg)$/.test(first.gridType)) throw new Unusable(`${PROJECTED} (it is ${first.gridType})`);
  if (first.alternativeRowScanning === '1') throw new Unusable('its rows run in alternating directions');
  const times = Float64Array.from(isSeabed(quantity) ? [] : messages, validAt);
  const stored = {
    variable: nameOf(first),
    lats,
    lons: longitudesOf(first),
    times,
    // ecCodes has no name for some of the WMO's parameters, though its tables have their units.
    unit: first.units === 'unknown' ? first.parameterUnits : first.units,
    read: readerOf(path, messages, newScratch),
    unpack: (value: number) => value,
  };
  // Each call to ecCodes goes through the whole file, so an import asks for all steps in one.
  return { ...orient(stored, quantity), quantity, rank, stepsTogether: messages.length };
}

/** ecCodes stops without a word where a file ends within the first bytes of a message. */
function endsWithMessage(file: number): boolean {
  const { size } = fstatSync(file);
  const tail = Buffer.alloc(Math.min(4096, size));
  readSync(file, tail, 0, tail.length, size - tail.length);
  // Padding, or a bulletin's ending, may follow the closing digits.
  return /7777[\s\x00\x030]*$/.test(tail.toString('latin1'));
}

export async function readGrib(
  file: number,
  path: string,
  onClose: (close: () => void) => void,
): Promise<Contents> {
  const all = await listMessages(path);
  if (all.length === 0 || !endsWithMessage(file)) throw damaged(path);
  const found = new Map<string, Series>();
  for (const message of all) {
    const match = identifyMessage(message);
    if (!match) continue;
    const key = `${match.quantity} ${match.rank} ${gridOf(message)}`;
    const series = found.get(key) ?? { ...match, messages: [] };
    series.messages.push(message);
    found.set(key, series);
  }

  const newScratch = (): Scratch => {
    const scratch = new Scratch();
    onClose(() => scratch.close());
    return scratch;
  };
  const centre = all[0].centreDescription;
  const contents: Contents = { producer: /^\d*$/.test(centre) ? '' : centre, readings: [], skipped: [] };
  for (const series of found.values()) {
    const [first] = series.messages;
    const lats = await latitudesOf(path, first);
    collect(contents, nameOf(first), () => describe(series, lats, path, newScratch));
  }
  return contents;
}
