import { PDFDict, PDFHexString, PDFName, type PDFDocument } from '@cantoo/pdf-lib';
import { readPdfFields } from '@/engine/pdf/fields';
import { pageToPdf } from '@/engine/pdf/pageSpace';
import type { EngineContext } from '@/engine/runtime/context';
import type { FormField } from '@/lib/model/formField';
import { valueShapes } from '@/lib/model/markup/kinds/formFill';
import type { FormFill, Markup } from '@/lib/model/markup/types';
import { Drawing } from '../drawing';
import type { MarkupWriter } from '../markup/markupWriter';
import { dictAt, key, numberAt, textAt } from '../objects';
import { holderOf, lineageOf } from './fieldTree';
import type { KeptPage } from './keptPage';
import { cornersOfAnnotation, emptyWidget } from './widgetLook';

const PRINTS = 4;
const OFF = key('Off');
const AUTOMATIC_SIZE = 11;

/** The widget that a markup fills. One that cannot be found is drawn into the page like any other markup. */
export const widgetOf = (markup: Markup, { annotations }: KeptPage) =>
  markup.kind === 'formFill' && markup.field ? annotations.get(markup.field.widgetId) : undefined;

/** Its name in the file that is being written, where two copies of a form have different ones. */
const fullName = (widget: PDFDict) =>
  lineageOf(widget)
    .flatMap((field) => textAt(field, 'T') ?? [])
    .join('.');

function statesOf(widget: PDFDict) {
  const normal = dictAt(widget, 'AP')?.lookup(key('N'));
  return normal instanceof PDFDict ? normal : undefined;
}

/** The file's own spelling of the state, since a name's bytes have no fixed encoding. */
const onStateOf = (widget: PDFDict, value: string) =>
  statesOf(widget)
    ?.keys()
    .find((state) => state !== OFF) ?? PDFName.of(value.replace(/#/g, '#23'));

/** How a widget shows a value that was typed into another widget of its field, or that the file came with. */
function textFill(field: FormField, value: string, color = '#000000'): FormFill {
  const { widgetId, name, rect, turn, align, multiline, comb, maxLength, options } = field;
  return {
    id: widgetId,
    pageId: '',
    createdAt: 0,
    kind: 'formFill',
    look: 'text',
    rect,
    turn,
    color,
    content: options?.find((option) => option.value === value)?.label ?? value,
    fontSize: field.fontSize || AUTOMATIC_SIZE,
    field: { name, widgetId, value, align, multiline, cells: comb ? maxLength : undefined },
  };
}

function setValue(widget: PDFDict, value: PDFName | PDFHexString) {
  const field = holderOf(widget, 'T') ?? widget;
  // A widget's own value, rich text and selected indexes would each overrule the field's value.
  for (const entry of ['V', 'RV', 'I']) for (const holder of [widget, field]) holder.delete(key(entry));
  field.set(key('V'), value);
}

/** For each field that was filled, the fill that decides its value. A chosen radio button outranks a cleared one. */
function decidingFills(fills: Map<PDFDict, FormFill>) {
  const isChosen = ({ field, look }: FormFill) => Number(look !== 'text' && field!.value !== '');
  const ranked = [...fills].sort(([, a], [, b]) => isChosen(a) - isChosen(b) || a.createdAt - b.createdAt);
  return new Map(ranked.map(([widget, fill]) => [fullName(widget), { widget, fill, value: fill.field!.value }]));
}

/** Gives the filled fields their values, and each of their widgets an appearance that is the one on screen. */
export async function fillFields(pdf: PDFDocument, pages: KeptPage[], writer: MarkupWriter, context: EngineContext) {
  const objects = pdf.context;
  const fills = new Map<PDFDict, FormFill>();
  for (const page of pages) {
    for (const markup of page.plan.markups) {
      const widget = widgetOf(markup, page);
      if (widget) fills.set(widget, markup as FormFill);
    }
  }
  if (fills.size === 0) return;
  const deciding = decidingFills(fills);
  const form = dictAt(pdf.catalog, 'AcroForm');
  const wasLeftToReaders = String(form?.lookup(key('NeedAppearances'))) === 'true';
  // With either entry, readers would draw the fields their own way: from XFA's old data, or in a font that lacks letters.
  for (const entry of ['XFA', 'NeedAppearances']) form?.delete(key(entry));

  async function appearance({ source }: KeptPage['plan'], widget: PDFDict, fill: FormFill, shapes = valueShapes(fill)) {
    const drawing = new Drawing(objects);
    await writer.drawShapes(drawing, shapes, { size: source.size, redactions: [] });
    const ground = emptyWidget(widget, { isRound: fill.look === 'dot', cells: fill.field?.cells });
    widget.set(key('F'), objects.obj(numberAt(widget, 'F') | PRINTS));
    return drawing.toAppearance(await pageToPdf(source, context), cornersOfAnnotation(widget), ground);
  }

  for (const { plan, annotations } of pages) {
    for (const field of await readPdfFields(plan, context)) {
      const widget = annotations.get(field.widgetId);
      if (!widget || field.kind === 'signature') continue;
      const given = deciding.get(fullName(widget));
      const own = fills.get(widget);
      if (field.onValue !== undefined) {
        if (!given) continue;
        const [on, chosen] = [onStateOf(widget, field.onValue), given.value && onStateOf(given.widget, given.value)];
        setValue(widget, chosen || OFF);
        widget.set(key('AS'), on === chosen ? on : OFF);
        if (!own || on !== chosen) continue;
        const states = objects.obj({ Off: statesOf(widget)?.get(OFF) ?? (await appearance(plan, widget, own, [])) });
        states.set(on, await appearance(plan, widget, own));
        widget.set(key('AP'), objects.obj({ N: states }));
      } else if (given || (wasLeftToReaders && field.value)) {
        const value = given?.value ?? field.value;
        if (given) setValue(widget, PDFHexString.fromText(value));
        const fill = own?.field?.value === value ? own : textFill(field, value, given?.fill.color);
        widget.set(key('AP'), objects.obj({ N: await appearance(plan, widget, fill) }));
      }
    }
  }
}
