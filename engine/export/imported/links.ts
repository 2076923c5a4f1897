import { PDFArray, PDFName, type PDFDict, type PDFDocument, type PDFObject, type PDFRef } from '@cantoo/pdf-lib';
import { asDict, dictAt, isText, itemsAt, key, textAt } from '../objects';
import type { ObjectCopier } from './objectCopier';

const OUTWARD_ACTIONS = ['URI', 'GoToR', 'Named'];

/** Every named destination of a file, from the old dictionary and from the name tree. */
export function namedDestinations({ catalog, context: objects }: PDFDocument) {
  const named = new Map(
    dictAt(catalog, 'Dests')
      ?.entries()
      .map(([name, value]) => [name.decodeText(), value]),
  );
  const nodes = new Set([dictAt(dictAt(catalog, 'Names'), 'Dests')]);
  for (const node of nodes) {
    for (const kid of itemsAt(node, 'Kids')) nodes.add(asDict(objects.lookup(kid)));
    const pairs = itemsAt(node, 'Names');
    for (let i = 0; i < pairs.length; i += 2) {
      const name = objects.lookup(pairs[i]);
      if (isText(name)) named.set(name.decodeText(), pairs[i + 1]);
    }
  }
  return named;
}

export interface LinkTargets {
  named: Map<string, PDFObject>;
  /** The new page for each of the file's own that goes along. */
  pages: Map<PDFObject, PDFRef>;
}

/** Gives the copy the annotation's link, if that leads out of the file or to a page that goes along. */
export function relink(annotation: PDFDict, copy: PDFDict, { named, pages }: LinkTargets, copier: ObjectCopier) {
  const { context: objects } = annotation;
  const action = dictAt(annotation, 'A');
  if (action && OUTWARD_ACTIONS.includes(textAt(action, 'S') ?? '')) {
    action.delete(key('Next'));
    copy.set(key('A'), copier.copyEntries(action));
    return;
  }
  let place = annotation.lookup(key('Dest')) ?? action?.lookup(key('D'));
  if (place instanceof PDFName || isText(place)) place = objects.lookup(named.get(place.decodeText()));
  place = asDict(place)?.lookup(key('D')) ?? place;
  const [page, ...view] = place instanceof PDFArray ? place.asArray() : [];
  if (pages.has(page))
    copy.set(key('Dest'), copier.to.obj([pages.get(page), ...view.map((item) => copier.copy(item))]));
}
