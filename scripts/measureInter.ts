// Writes the advance widths that notes are laid out with: npx tsx scripts/measureInter.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { create, type Font } from '@cantoo/fontkit';

const font = create(readFileSync('node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')) as Font;
const runs: Record<number, string> = {};
let [first, previous] = [0, -2];
for (const code of [...font.characterSet].sort((a, b) => a - b)) {
  const { id, advanceWidth } = font.glyphForCodePoint(code)!;
  if (code < 32 || id === 0) continue;
  if (code === previous + 1) runs[first] += ` ${advanceWidth}`;
  else runs[(first = code)] = `${advanceWidth}`;
  previous = code;
}
writeFileSync('lib/model/markup/text/interAdvances.json', JSON.stringify(runs, null, 2) + '\n');
