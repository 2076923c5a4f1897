import { PDFDocument } from '@cantoo/pdf-lib';
import { blackoutsOf, isWholeFile, NEEDS_PICTURES, type PagePlan } from '@/lib/model/exportPlan';
import { sizeOf } from '@/lib/model/page';
import { Problem } from '@/lib/model/problem';
import type { EngineContext } from '../runtime/context';
import { FieldTree } from './imported/fieldTree';
import { fillFields } from './imported/fillFields';
import { annotationsOf, type ImportedPlan, type KeptPage } from './imported/keptPage';
import { openImported } from './imported/openImported';
import { drawOverlay } from './imported/overlay';
import { carryPages } from './imported/pageCarrier';
import { dropDigitalSignatures } from './imported/signatures';
import { MarkupWriter } from './markup/markupWriter';
import { drawPicturePage } from './picturePage';
import { savePdf } from './savePdf';

const isKept = (plan: PagePlan): plan is ImportedPlan => plan.layers === null;

/** A whole file is edited where it is, so that its bookmarks, tags and attachments stay. */
async function editWholeFile(plans: ImportedPlan[], context: EngineContext) {
  const pdf = await openImported(plans[0].source, context);
  const kept = pdf.getPages().map(({ node, ref }, i): KeptPage => {
    const annotations = new Map(annotationsOf(node).map(({ id, dict }) => [id, dict]));
    return { plan: plans[i], node, ref, annotations };
  });
  return { pdf, kept };
}

/** A blank page for each plan. Those that keep an imported page get it now, one file at a time. */
async function startAnew(plans: PagePlan[], context: EngineContext) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const pages = plans.map((plan) => pdf.addPage([sizeOf(plan).width, sizeOf(plan).height]));
  const places = plans.flatMap((plan, i) => (isKept(plan) ? { plan, page: pages[i] } : []));
  const form = new FieldTree(pdf);
  const kept: KeptPage[] = [];
  for (const file of new Set(places.map(({ plan }) => plan.source.file))) {
    const ofFile = places.filter(({ plan }) => plan.source.file === file);
    kept.push(...carryPages(await openImported(ofFile[0].plan.source, context), ofFile, form));
    context.progress(0);
  }
  return { pdf, kept };
}

async function write(plans: PagePlan[], password: string | undefined, context: EngineContext) {
  const isWhole = plans.every(isKept) && isWholeFile(plans.map(({ source }) => source));
  const { pdf, kept } = await (isWhole ? editWholeFile(plans, context) : startAnew(plans, context));
  const writer = new MarkupWriter(pdf.context, context);
  let done = 0;
  function finishPage() {
    context.signal.throwIfAborted();
    context.progress(++done / (plans.length + 1));
  }

  dropDigitalSignatures(pdf, kept);
  await fillFields(pdf, kept, writer, context);
  for (const page of kept) await drawOverlay(page, writer, context).then(finishPage);
  for (const [i, page] of pdf.getPages().entries()) {
    const { layers } = plans[i];
    if (layers) await drawPicturePage(page, plans[i], await context.readFile(layers), writer).then(finishPage);
  }
  writer.embedFonts();
  return savePdf(pdf, password);
}

export async function assemble(plans: PagePlan[], password: string | undefined, context: EngineContext) {
  if (!plans.some(isKept)) return write(plans, password, context);
  // A box drawn over an imported page would hide nothing, and any other page of its file may repeat the text.
  if (plans.some(({ markups }) => blackoutsOf(markups).length > 0)) throw new Problem(NEEDS_PICTURES);
  return write(plans, password, context).catch((error) => {
    if (error instanceof Problem || context.signal.aborted) throw error;
    // pdf.js, which draws the pictures, reads damaged files that pdf-lib cannot.
    throw new Problem(NEEDS_PICTURES, { cause: String(error) });
  });
}
