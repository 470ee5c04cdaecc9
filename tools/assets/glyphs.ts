import { readFile } from 'node:fs/promises';

import { parse, type PathCommand } from 'opentype.js';

const FONT = '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
const UNITS = 100;
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, at) => 32 + at));
const CHARACTERS = `${ASCII.replace(/[^\w .,:/+?()-]/g, '')}áàâãçéêíñóôõúÁÉ°′·©`;
const CURVE_STEPS = [1 / 3, 2 / 3, 1];

/** A TrueType outline, whose curves are all quadratic, as straight pieces. */
function contours(commands: PathCommand[]): string {
  const rings: Set<string>[] = [];
  let pen = { x: 0, y: 0 };
  for (const command of commands) {
    if (command.type === 'Z') continue;
    if (command.type === 'M') rings.push(new Set());
    const control = command.type === 'Q' ? { x: command.x1, y: command.y1 } : pen;
    for (const step of command.type === 'Q' ? CURVE_STEPS : [1]) {
      const [x, y] = (['x', 'y'] as const).map(
        (axis) => (1 - step) ** 2 * pen[axis] + 2 * step * (1 - step) * control[axis] + step ** 2 * command[axis],
      );
      rings[rings.length - 1].add(`${Math.round(x)} ${Math.round(-y)}`);
    }
    pen = command;
  }
  return rings.map((ring) => [...ring].join(' ')).join('|');
}

/** The letters of a drift's picture. They are source code, since a function can read no other file. */
export async function glyphFiles(): Promise<Record<string, Uint8Array>> {
  const font = parse(new Uint8Array(await readFile(require.resolve(FONT))).buffer);
  const entries = Array.from(CHARACTERS, (character) => {
    const glyph = font.charToGlyph(character);
    const advance = Math.round(((glyph.advanceWidth ?? 0) * UNITS) / font.unitsPerEm);
    return `  '${character}': [${advance}, '${contours(glyph.getPath(0, 0, UNITS).commands)}'],`;
  });
  const source = `// Made by \`npm run assets -- glyphs\` from Inter SemiBold: © The Inter Project Authors, SIL Open Font License 1.1.

export const GLYPH_UNITS = ${UNITS};

/** A character's advance, and its contours as \`x y x y|x y…\` with y upwards. */
// prettier-ignore
export const GLYPHS: Record<string, readonly [advance: number, contours: string]> = {
${entries.join('\n')}
};
`;
  return { '../supabase/functions/_shared/domain/picture/glyphs.ts': Buffer.from(source) };
}
