import { turnedSize } from '@/lib/model/frame';
import type { Size, Turn } from '@/lib/model/geometry';
import type { Phrase } from '@/lib/model/recognition';
import { turnOf } from '@/lib/model/textDirection';

const SURE = 0.7;
/** So many sure characters show which way up a page is, if they are also this share of all that was read. */
const CONVINCING = { characters: 12, share: 0.5 };
/** Enough lines to tell whether a turn is worth reading in full. */
const TRIAL_LINES = 6;

/** Reads the page after so many clockwise turns. It may keep to the `most` longest lines. */
type ReadTurned = (quarters: Turn, most?: number) => Promise<Phrase[]>;

const lengthOf = (words: Phrase) => words.reduce((sum, { text }) => sum + text.length, 0);

/** Digits and short words count for nothing: 8, 0, 96 and "no" read as well upside down. */
const isTelling = ({ text }: Phrase[number]) => /\p{L}{3}/u.test(text);

function judge(phrases: Phrase[], page: Size) {
  const telling = phrases.flat().filter(isTelling);
  const upright = phrases.filter((phrase) => turnOf(phrase, page) === 0).flat();
  const sure = lengthOf(upright.filter((word) => isTelling(word) && word.confidence >= SURE));
  return { sure, convincing: sure >= CONVINCING.characters && sure >= CONVINCING.share * lengthOf(telling) };
}

/** Reads a page as it lies, and at another turn only if that fails and the other is far better. */
export async function readUpright(read: ReadTurned, page: Size): Promise<{ phrases: Phrase[]; quarters: Turn }> {
  const phrases = await read(0);
  const asItLies = judge(phrases, page);
  if (asItLies.convincing) return { phrases, quarters: 0 };

  const running = (quarters: Turn) => phrases.filter((phrase) => turnOf(phrase, page) === 4 - quarters).length;
  for (const quarters of ([2, 1, 3] as Turn[]).sort((a, b) => running(b) - running(a))) {
    const size = turnedSize(page, quarters);
    if (!judge(await read(quarters, TRIAL_LINES), size).convincing) continue;
    const turned = await read(quarters);
    const { sure, convincing } = judge(turned, size);
    if (convincing && sure > 2 * asItLies.sure) return { phrases: turned, quarters };
  }
  return { phrases, quarters: 0 };
}
