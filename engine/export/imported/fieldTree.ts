import { PDFArray, PDFHexString, type PDFDict, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import { dictAt, key, textAt } from '../objects';
import type { ObjectCopier } from './objectCopier';

/** A widget and the fields above it, nearest first. */
export function lineageOf(widget: PDFDict) {
  const lineage = new Set([widget]);
  for (const field of lineage) lineage.add(dictAt(field, 'Parent') ?? field);
  return [...lineage];
}

/** The nearest of them that has the entry. */
export const holderOf = (widget: PDFDict, name: string) => lineageOf(widget).find((field) => field.has(key(name)));

/** One use of a file's form. A second copy of a page starts another, whose fields get other names and so other values. */
export interface FormUse {
  source: PDFDict | undefined;
  copier: ObjectCopier;
  fields: Map<PDFDict, PDFRef>;
}

/** Builds a form that holds the copied widgets and the fields above them, and no other field. */
export class FieldTree {
  private readonly owners = new Map<string, FormUse>();

  constructor(private readonly pdf: PDFDocument) {}

  add(widget: PDFDict, widgetCopy: PDFRef, use: FormUse) {
    const { context: objects } = this.pdf;
    let child = widgetCopy;
    for (const parent of lineageOf(widget).slice(1)) {
      const known = use.fields.get(parent);
      const ref = known ?? objects.register(use.copier.copyEntries(parent));
      const copy = objects.lookup(ref) as PDFDict;
      if (!known) copy.set(key('Kids'), objects.obj([]));
      copy.lookup(key('Kids'), PDFArray).push(child);
      (objects.lookup(child) as PDFDict).set(key('Parent'), ref);
      if (known) return;
      use.fields.set(parent, ref);
      child = ref;
    }
    this.addRoot(child, use);
  }

  private addRoot(ref: PDFRef, use: FormUse) {
    const { context: objects, catalog } = this.pdf;
    const root = objects.lookup(ref) as PDFDict;
    const given = textAt(root, 'T') ?? '';
    let name = given;
    for (let copy = 2; (this.owners.get(name) ?? use) !== use; copy++) name = `${given} ${copy}`;
    this.owners.set(name, use);
    if (name !== given) root.set(key('T'), PDFHexString.fromText(name));

    const form = catalog.getOrCreateAcroForm();
    form.addField(ref);
    for (const inherited of ['DA', 'Q'].map(key)) {
      const value = use.source?.get(inherited);
      if (value && !root.has(inherited)) root.set(inherited, use.copier.copy(value));
    }
    if (String(use.source?.lookup(key('NeedAppearances'))) === 'true')
      form.dict.set(key('NeedAppearances'), objects.obj(true));
    if (!form.dict.has(key('DR'))) form.dict.set(key('DR'), objects.obj({ Font: {} }));
    const fonts = dictAt(dictAt(form.dict, 'DR'), 'Font')!;
    for (const [font, value] of dictAt(dictAt(use.source, 'DR'), 'Font')?.entries() ?? [])
      if (!fonts.has(font)) fonts.set(font, use.copier.copy(value));
  }
}
