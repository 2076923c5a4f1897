import { centreOf } from '../geometry';
import type { Word } from '../word';
import { cellsOf, heightOf, median, rowsOf, type Cell, type Row } from './rows';

/** Rows of cells, each row as long as the others. */
export type Table = string[][];

// In letter heights.
const WIDEST_SPACE = 0.75;
const WIDEST_ROW_GAP = 3.2;
const FEWEST_ROWS = 3;
/** A gutter may be crossed by this share of the rows, as by a heading over several columns. */
const CROSSINGS = 0.12;
/** With fewer, chance gaps in justified prose would pass for a gutter that one row crosses. */
const FEWEST_ROWS_CROSSED = 5;
/** Columns whose cells are all this long are a page's columns of prose. */
const PROSE_WORDS = 5;

interface Line {
  row: Row;
  cells: Cell[];
}

const rightOf = ({ box }: Cell) => box.x + box.width;
/** What a recogniser makes of a table's rules. */
const isRule = ({ text }: Word) => /^[|[\]_!¦—–=]+$/.test(text) && text !== '—' && text !== '–';

/** A dotted rule is read as small marks, which stand one under another. */
function withoutRules(words: Word[]) {
  const marks = words.filter(({ text }) => /^[i:;{}]{1,2}$/.test(text));
  const isDotted = (word: Word) =>
    marks.includes(word) && marks.filter(({ box }) => Math.abs(box.x - word.box.x) < word.box.height).length > 1;
  return words.filter((word) => !isRule(word) && !isDotted(word));
}

/** Runs of rows that have several cells. One row with a single cell may lie between, as where a cell wraps. */
function blocksOf(lines: Line[]) {
  const blocks: Line[][] = [[]];
  lines.forEach((line, i) => {
    const isNear = (other?: Line) =>
      !!other && Math.abs(other.row.box.y - line.row.box.y) < (1 + WIDEST_ROW_GAP) * heightOf(line.row.words);
    const block = blocks[blocks.length - 1];
    const isBetween =
      block.length > 0 &&
      isNear(lines[i - 1]) &&
      lines.slice(i + 1, i + 3).some((next) => next.cells.length > 1) &&
      line.row.words.length < 2 * PROSE_WORDS;
    if (line.cells.length < 2 && !isBetween) blocks.push([]);
    else if (block.length === 0 || isNear(lines[i - 1])) block.push(line);
    else blocks.push([line]);
  });
  return blocks.map((block) =>
    block.slice(0, block.length - [...block].reverse().findIndex(({ cells }) => cells.length > 1)),
  );
}

/** The x of each gutter: a valley in how many rows have text there. */
function guttersOf(block: Line[]) {
  const cells = block.flatMap((line) => line.cells);
  const steps = [
    ...cells.map(({ box }) => ({ x: box.x, by: 1 })),
    ...cells.map((cell) => ({ x: rightOf(cell), by: -1 })),
  ].sort((a, b) => a.x - b.x);
  const crossings = Math.max(block.length >= FEWEST_ROWS_CROSSED ? 1 : 0, CROSSINGS * block.length);
  const gutters: number[] = [];
  let [depth, peak] = [0, 0];
  let valley: { x: number; depth: number } | null = null;
  for (const [i, { x, by }] of steps.entries()) {
    depth += by;
    if (valley && depth > 2 * valley.depth && (valley.depth === 0 || depth > crossings)) {
      gutters.push(valley.x);
      [valley, peak] = [null, 0];
    }
    peak = Math.max(peak, depth);
    const isLow = depth <= crossings && 2 * depth < peak && depth < (valley?.depth ?? Infinity);
    if (isLow && steps[i + 1]) valley = { x: (x + steps[i + 1].x) / 2, depth };
  }
  return gutters;
}

const hasLetters = (text: string) => /\p{L}{2}/u.test(text);

function tableOf(block: Line[]): Table {
  const gutters = guttersOf(block);
  const columnAt = (x: number) => gutters.filter((gutter) => gutter < x).length;
  const pitch = median(block.slice(1).map(({ row }, i) => row.box.y - block[i].row.box.y));
  const table: Table = [];
  block.forEach(({ row, cells }, i) => {
    const texts = Array.from({ length: gutters.length + 1 }, () => '');
    for (const cell of cells) {
      const words = row.words.filter(({ box }) => box.x >= cell.box.x && box.x < rightOf(cell));
      // Numbers that nearly touch across a gutter are separate cells; a phrase across it is one.
      const isPhrase = words.every(({ text }) => hasLetters(text));
      for (const { text, box } of words) {
        const column = columnAt(isPhrase ? centreOf(words[0].box).x : centreOf(box).x);
        texts[column] = `${texts[column]} ${text}`.trim();
      }
    }
    const filled = texts.filter(Boolean);
    const isCloser = i > 0 && row.box.y - block[i - 1].row.box.y < 0.85 * pitch;
    const isWrap = isCloser && filled.length < texts.length && filled.every(hasLetters);
    if (isWrap)
      texts.forEach(
        (text, column) => (table[table.length - 1][column] = `${table[table.length - 1][column]} ${text}`.trim()),
      );
    else table.push(texts);
  });
  return table;
}

/** A heading and its cells may be aligned differently. Neighbouring columns that never share a row are one. */
function withJoinedColumns(table: Table): Table {
  const at = table[0].findIndex((_, column) => column > 0 && table.every((row) => !row[column - 1] || !row[column]));
  return at < 0
    ? table
    : withJoinedColumns(table.map((row) => [...row.slice(0, at - 1), row[at - 1] + row[at], ...row.slice(at + 1)]));
}

function isTable(table: Table) {
  const full = table.filter((row) => row.filter(Boolean).length > 1);
  const lengths = (table[0] ?? []).map((_, column) =>
    median(table.flatMap((row) => (row[column] ? [row[column].split(' ').length] : []))),
  );
  const terse = lengths.filter(
    (length, column) => length < PROSE_WORDS && table.filter((row) => row[column]).length > 0.8 * table.length,
  );
  const isList = lengths.length === 2 && table.every(([mark]) => /^(\W|\w{1,2}[.)])?$/.test(mark));
  return (
    full.length >= FEWEST_ROWS &&
    full.length >= 0.5 * table.length &&
    lengths.some((length) => length < PROSE_WORDS) &&
    lengths.filter((length) => length >= PROSE_WORDS).length <= Math.max(1, terse.length) &&
    !isList
  );
}

/** A page's tables, found from how its words line up, so that ruled and unruled ones are alike. */
export function findTables(words: Word[]): Table[] {
  const lines = rowsOf(withoutRules(words)).map((row) => ({
    row,
    cells: cellsOf(row, WIDEST_SPACE),
  }));
  return blocksOf(lines)
    .filter((block) => block.length >= FEWEST_ROWS)
    .map(tableOf)
    .map(withJoinedColumns)
    .filter(isTable);
}
