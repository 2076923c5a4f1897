import type { PDFPageProxy } from 'pdfjs-dist';
import type { FormField } from '@/lib/model/formField';
import { addTurns, centreOf, intersectionOf, type Rect } from '@/lib/model/geometry';
import type { PdfSource } from '@/lib/model/page';
import type { EngineContext } from '../runtime/context';
import { openPage } from './openPdf';
import { pdfToPage, rectToPage } from './pageSpace';

/** The part of pdf.js's annotation data that describes a form's widget. */
interface Widget {
  id: string;
  subtype: string;
  rect: number[];
  rotation: number;
  hidden: boolean;
  readOnly: boolean;
  fieldType: string | null;
  fieldName: string;
  fieldValue: string | string[] | null;
  alternativeText: string;
  defaultAppearanceData?: { fontSize: number };
  textAlignment?: number | null;
  maxLen?: number;
  multiLine?: boolean;
  comb?: boolean;
  checkBox?: boolean;
  radioButton?: boolean;
  exportValue?: string;
  buttonValue?: string | null;
  options?: { exportValue: string | null; displayValue: string | null }[];
}

const KINDS: Record<string, FormField['kind']> = { Tx: 'text', Ch: 'choice', Sig: 'signature' };
const ALIGNMENTS = ['left', 'centre', 'right'] as const;

export const widgetsOf = async (page: PDFPageProxy) =>
  ((await page.getAnnotations()) as Widget[]).filter(({ subtype }) => subtype === 'Widget');

function fieldOf(widget: Widget, page: PDFPageProxy): FormField | null {
  const kind = widget.checkBox ? 'checkbox' : widget.radioButton ? 'radio' : KINDS[widget.fieldType ?? ''];
  if (!kind || widget.hidden) return null;
  const [value = ''] = [widget.fieldValue ?? []].flat();
  const isButton = kind === 'checkbox' || kind === 'radio';
  return {
    widgetId: widget.id,
    name: widget.fieldName,
    label: widget.alternativeText.trim() || widget.fieldName,
    kind,
    rect: rectToPage(pdfToPage(page), widget.rect),
    // A widget's own rotation runs anticlockwise.
    turn: addTurns(0, (page.rotate - widget.rotation) / 90),
    value: isButton && value === 'Off' ? '' : value,
    fontSize: (widget.defaultAppearanceData?.fontSize ?? 0) * page.userUnit,
    align: ALIGNMENTS[widget.textAlignment ?? 0],
    readOnly: widget.readOnly,
    ...(isButton && { onValue: widget.buttonValue ?? widget.exportValue ?? 'Yes' }),
    ...(kind === 'text' && { multiline: widget.multiLine, comb: widget.comb, maxLength: widget.maxLen || undefined }),
    ...(kind === 'choice' && {
      options: widget.options?.map(({ exportValue, displayValue }) => ({
        value: exportValue ?? '',
        label: displayValue ?? '',
      })),
    }),
  };
}

/** A field's place as its own text reads, so that a sideways form is walked along its rows too. */
function upright({ rect: { x, y, width, height }, turn }: FormField): Rect<'page'> {
  return [
    { x, y, width, height },
    { x: y, y: -x - width, width: height, height: width },
    { x: -x - width, y: -y - height, width, height },
    { x: -y - height, y: x, width: height, height: width },
  ][turn];
}

/** Row by row. The order in the file is often only the order in which its author added the fields. */
function inReadingOrder(fields: FormField[]) {
  const rows: { bottom: number; fields: FormField[] }[] = [];
  for (const field of [...fields].sort((a, b) => upright(a).y - upright(b).y)) {
    const place = upright(field);
    const row = rows.at(-1);
    const bottom = place.y + place.height;
    if (row && Math.min(centreOf(place).y, place.y + 6) < row.bottom) {
      row.fields.push(field);
      row.bottom = Math.min(row.bottom, bottom);
    } else rows.push({ bottom, fields: [field] });
  }
  return rows.flatMap((row) => row.fields.sort((a, b) => upright(a).x - upright(b).x));
}

export async function readPdfFields({ source }: { source: PdfSource }, context: EngineContext): Promise<FormField[]> {
  const { page } = await openPage(source, context);
  const fields = (await widgetsOf(page)).flatMap((widget) => fieldOf(widget, page) ?? []);
  return inReadingOrder(fields.filter(({ rect }) => intersectionOf(rect, { x: 0, y: 0, ...source.size })));
}
