import { PDFArray, PDFDict, PDFNull, PDFRawStream, PDFRef, type PDFContext, type PDFObject } from '@cantoo/pdf-lib';
import { asDict, dictAt, key, textAt } from '../objects';
import { operatorsOf, usedResources } from './usedResources';

/** Entries that lead away from what is drawn: to the rest of the file, an editor's private data, scripts or files. */
const LEFT_BEHIND = new Set(
  'A AA AF Alternates Dest IRT Kids Metadata OPI P PA Parent PieceInfo Popup Ref StructParent StructParents'
    .split(' ')
    .map(key),
);
/** The keys of these are names that the producer chose, so they mean nothing. */
const NAME_TABLES = 'CharProcs ColorSpace Colorants D ExtGState Font N Pattern Properties R Shading XObject'.split(' ');
const NEVER_COPIED = ['Annot', 'Catalog', 'EmbeddedFile', 'Filespec', 'Page', 'Pages', 'Sig', 'StructElem'];

/** Copies objects from one file into another, once each. pdf-lib's own copier follows every link to other pages. */
export class ObjectCopier {
  private readonly copies = new Map<PDFRef, PDFRef>();

  constructor(
    private readonly from: PDFContext,
    readonly to: PDFContext,
  ) {}

  /** The copy, if one has been made. */
  copyOf = (object: PDFObject) => this.copies.get(object as PDFRef);

  copy(object: PDFObject, isNameTable = false): PDFObject {
    if (object instanceof PDFRef) return this.copyIndirect(object, isNameTable);
    if (object instanceof PDFArray) return this.to.obj(object.asArray().map((item) => this.copy(item)));
    if (object instanceof PDFRawStream) return PDFRawStream.of(this.copyEntries(object), object.contents);
    return object instanceof PDFDict ? this.copyEntries(object, isNameTable) : object;
  }

  copyEntries(owner: PDFDict | PDFRawStream, isNameTable = false) {
    const dict = asDict(owner)!;
    const copy = this.to.obj({});
    for (const [name, value] of dict.entries()) {
      if (!isNameTable && LEFT_BEHIND.has(name)) continue;
      const resources = !isNameTable && name === key('Resources') && dictAt(dict, 'Resources');
      const kept = resources ? usedResources(resources, operatorsOf(owner)) : value;
      copy.set(name, this.copy(kept, !isNameTable && NAME_TABLES.includes(name.decodeText())));
    }
    return copy;
  }

  private copyIndirect(ref: PDFRef, isNameTable: boolean) {
    if (!this.copies.has(ref)) {
      const value = this.from.lookup(ref);
      if (!value || NEVER_COPIED.includes(textAt(asDict(value), 'Type') ?? '')) return PDFNull;
      const copy = this.to.nextRef();
      this.copies.set(ref, copy);
      this.to.assign(copy, this.copy(value, isNameTable));
    }
    return this.copies.get(ref)!;
  }
}
