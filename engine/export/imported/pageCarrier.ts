import { PDFArray, type PDFDict, type PDFDocument, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import { NEEDS_PICTURES } from '@/lib/model/exportPlan';
import { Problem } from '@/lib/model/problem';
import { asDict, dictAt, itemsAt, key, textAt } from '../objects';
import { contentsOf, pageOperators } from './contents';
import type { FieldTree, FormUse } from './fieldTree';
import { annotationsOf, type ImportedPlan, type KeptPage } from './keptPage';
import { namedDestinations, relink, type LinkTargets } from './links';
import { ObjectCopier } from './objectCopier';
import { usedResources } from './usedResources';

const PAGE_ENTRIES = [
  'MediaBox',
  'CropBox',
  'BleedBox',
  'TrimBox',
  'ArtBox',
  'Rotate',
  'UserUnit',
  'Group',
  'Contents',
];
/** These hold files of their own, which may say anything about the pages that stay behind. */
const WITH_FILES = ['FileAttachment', 'Sound', 'Movie', 'Screen', 'RichMedia', '3D'];

/** A spread that was split by cropping has one drawing for two pages, so neither can leave without the other. */
function sharesDrawingWithOthers(pages: PDFPage[], taken: Set<number>) {
  const drawingOf = ({ node }: PDFPage) => contentsOf(node).join();
  const viewOf = ({ node }: PDFPage) => String(node.CropBox() ?? node.MediaBox());
  const views = new Map(pages.filter((_, i) => taken.has(i)).map((page) => [drawingOf(page), viewOf(page)]));
  views.delete('');
  return pages.some((page, i) => !taken.has(i) && (views.get(drawingOf(page)) ?? viewOf(page)) !== viewOf(page));
}

/** Optional content that was off stays off. Only the groups that the copied pages use go along. */
function carryLayerStates(from: PDFDocument, to: PDFDocument, copier: ObjectCopier) {
  const properties = dictAt(from.catalog, 'OCProperties');
  const defaults = dictAt(properties, 'D');
  const groups = itemsAt(properties, 'OCGs').filter(copier.copyOf);
  if (groups.length === 0) return;
  if (!to.catalog.has(key('OCProperties')))
    to.catalog.set(key('OCProperties'), to.context.obj({ OCGs: [], D: { OFF: [] } }));
  const carried = dictAt(to.catalog, 'OCProperties')!;
  for (const group of groups) {
    const isOff =
      textAt(defaults, 'BaseState') === 'OFF'
        ? !itemsAt(defaults, 'ON').includes(group)
        : itemsAt(defaults, 'OFF').includes(group);
    carried.lookup(key('OCGs'), PDFArray).push(copier.copyOf(group)!);
    if (isOff) dictAt(carried, 'D')!.lookup(key('OFF'), PDFArray).push(copier.copyOf(group)!);
  }
}

function carryAnnotations(from: PDFDict, page: PDFPage, targets: LinkTargets, form: FieldTree, use: FormUse) {
  const { copier } = use;
  const refs = new Map<PDFDict | undefined, PDFRef>();
  const copies = new Map<string, PDFDict>();
  const annotations = annotationsOf(from).filter(({ dict }) => !WITH_FILES.includes(textAt(dict, 'Subtype') ?? ''));
  for (const { id, dict } of annotations) {
    const copy = copier.copyEntries(dict);
    relink(dict, copy, targets, copier);
    if (textAt(dict, 'Subtype') === 'Link' && !copy.has(key('A')) && !copy.has(key('Dest'))) continue;
    copy.set(key('P'), page.ref);
    refs.set(dict, copier.to.register(copy));
    copies.set(id, copy);
    if (textAt(dict, 'Subtype') === 'Widget') form.add(dict, refs.get(dict)!, use);
  }
  for (const { id, dict } of annotations) {
    for (const relation of ['Popup', 'Parent', 'IRT']) {
      const related = refs.get(dictAt(dict, relation));
      if (related) copies.get(id)?.set(key(relation), related);
    }
  }
  page.node.set(key('Annots'), copier.to.obj([...refs.values()]));
  return copies;
}

/** Fills blank pages with some pages of one file, and with nothing that belongs to its other pages. */
export function carryPages(from: PDFDocument, places: { plan: ImportedPlan; page: PDFPage }[], form: FieldTree) {
  const originals = from.getPages();
  const indexes = places.map(({ plan }) => plan.source.pageIndex);
  if (sharesDrawingWithOthers(originals, new Set(indexes))) throw new Problem(NEEDS_PICTURES);
  const to = places[0].page.doc;
  const copier = new ObjectCopier(from.context, to.context);
  const targets: LinkTargets = {
    named: namedDestinations(from),
    pages: new Map(places.map(({ page }, i) => [originals[indexes[i]].ref, page.ref] as const).reverse()),
  };
  const uses: FormUse[] = [];
  const timesUsed = new Map<number, number>();

  const kept = places.map(({ plan, page }, i): KeptPage => {
    const { node } = originals[indexes[i]];
    for (const name of PAGE_ENTRIES.map(key)) {
      const value = node.getInheritableAttribute(name);
      if (value) page.node.set(name, copier.copy(value));
    }
    const resources = asDict(from.context.lookup(node.getInheritableAttribute(key('Resources'))));
    if (resources) page.node.set(key('Resources'), copier.copy(usedResources(resources, pageOperators(node))));
    const earlier = timesUsed.get(indexes[i]) ?? 0;
    timesUsed.set(indexes[i], earlier + 1);
    const use = (uses[earlier] ??= { source: dictAt(from.catalog, 'AcroForm'), copier, fields: new Map() });
    return { plan, node: page.node, ref: page.ref, annotations: carryAnnotations(node, page, targets, form, use) };
  });
  carryLayerStates(from, to, copier);
  return kept;
}
