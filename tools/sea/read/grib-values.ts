import { span } from '../../../supabase/functions/_shared/sea/grid.ts';
import type { Scratch } from '../scratch';
import { filterGrib } from './eccodes';
import { type Message, ruleFor } from './grib-messages';
import type { AsStored } from './orient';
import { damaged } from './reading';

/** The default for a missing value, 9999, is a possible depth. The rules take only a whole number there. */
const PRINT_VALUES = 'set missingValue = 99999999; print "[values%.9g!4096]";';

/** Writes some steps of a series, which ascend, to their places in `scratch`. */
async function decode(path: string, messages: Message[], steps: number[], scratch: Scratch): Promise<void> {
  const size = Number(messages[0].Ni) * Number(messages[0].Nj);
  const rules = steps.map((step) => ruleFor(messages[step], PRINT_VALUES));
  let filled = 0;
  await filterGrib(path, rules.join('\n'), (line) => {
    const values = new Float32Array(line.split(' ').map(Number));
    scratch.write(steps[Math.floor(filled / size)] * size + (filled % size), values);
    filled += values.length;
  });
  if (filled !== steps.length * size) throw damaged(path);
}

/** A message can only be decoded whole, so each is decoded to disk when it is first read. */
export function readerOf(path: string, messages: Message[], newScratch: () => Scratch): AsStored['read'] {
  const [{ Ni, Nj, jPointsAreConsecutive }] = messages;
  const isByColumn = jPointsAreConsecutive === '1';
  const [lineCount, lineLength] = (isByColumn ? [Ni, Nj] : [Nj, Ni]).map(Number);
  const decoded: Promise<void>[] = [];
  let scratch: Scratch | undefined;
  return async ({ steps, rows, columns }) => {
    scratch ??= newScratch();
    const lacking = [...messages.keys()].slice(...steps).filter((step) => !(step in decoded));
    if (lacking.length > 0) {
      const decoding = decode(path, messages, lacking, scratch);
      for (const step of lacking) decoded[step] = decoding;
    }
    await Promise.all(decoded.slice(...steps));

    const [lines, along] = isByColumn ? [columns, rows] : [rows, columns];
    const size = span(lines) * lineLength;
    const values = new Float32Array(span(steps) * size);
    for (let step = 0; step < span(steps); step++) {
      scratch.read(
        ((steps[0] + step) * lineCount + lines[0]) * lineLength,
        values.subarray(step * size, (step + 1) * size),
      );
    }
    return {
      values: values.subarray(along[0]),
      strides: isByColumn ? [size, 1, lineLength] : [size, lineLength, 1],
    };
  };
}
