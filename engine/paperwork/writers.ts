import { Document, Packer, Paragraph, Table as WordTable, TableCell, TableRow, TextRun, WidthType } from 'docx';
import writeExcelFile from 'write-excel-file/universal';
import { clamp } from '@/lib/model/geometry';
import { withNumbers } from '@/lib/model/paperwork/cellValues';
import type { Table } from '@/lib/model/paperwork/tables';

interface NamedTable {
  /** Its page's number and its own on that page. */
  name: string;
  rows: Table;
}

const WIDEST_COLUMN = 60;
/** Across an A4 page, in twentieths of a point. */
const TEXT_WIDTH = { portrait: 9000, landscape: 13900 };
/** In half points. A wide table gets smaller type, so that its numbers do not wrap. */
const FONT_SIZE = { least: 10, most: 20 };
/** In twentieths of a point, for each half point of type. */
const CHARACTER_WIDTH = 5.5;
/** In characters. A longer cell wraps, so that prose does not shrink the type. */
const WIDEST_WORD_COLUMN = 24;
const MOST_PORTRAIT_CHARACTERS = 80;

const widthsOf = (rows: Table) =>
  rows[0].map((_, column) => Math.min(WIDEST_COLUMN, 2 + Math.max(4, ...rows.map((row) => row[column].length))));

export const xlsx = (tables: NamedTable[]) =>
  writeExcelFile(
    tables.map(({ name, rows }) => ({
      sheet: name,
      columns: widthsOf(rows).map((width) => ({ width })),
      data: withNumbers(rows).map((row) =>
        row.map((cell) =>
          typeof cell === 'string'
            ? { type: String, value: cell }
            : { type: Number, value: cell.number, format: cell.format },
        ),
      ),
    })),
  ).toBlob();

function wordSection({ rows }: NamedTable) {
  const widths = widthsOf(rows).map((width) => Math.min(width, WIDEST_WORD_COLUMN));
  const characters = widths.reduce((sum, width) => sum + width, 0);
  const orientation = characters > MOST_PORTRAIT_CHARACTERS ? 'landscape' : 'portrait';
  const unit = TEXT_WIDTH[orientation] / characters;
  const size = clamp(Math.floor(unit / CHARACTER_WIDTH), FONT_SIZE.least, FONT_SIZE.most);
  const values = withNumbers(rows);
  const cellOf = (text: string, row: number, column: number) =>
    new TableCell({
      children: [
        new Paragraph({
          children: [new TextRun({ text, size })],
          alignment: typeof values[row][column] === 'string' ? 'left' : 'right',
        }),
      ],
    });
  const table = new WordTable({
    width: { size: TEXT_WIDTH[orientation], type: WidthType.DXA },
    margins: { left: 40, right: 40 },
    columnWidths: widths.map((width) => Math.round(width * unit)),
    rows: rows.map((cells, row) => new TableRow({ children: cells.map((text, column) => cellOf(text, row, column)) })),
  });
  return { properties: { page: { size: { orientation } } }, children: [table, new Paragraph('')] } as const;
}

export const docx = (tables: NamedTable[]) =>
  Packer.toBlob(new Document({ creator: '', lastModifiedBy: '', sections: tables.map(wordSection) }));
