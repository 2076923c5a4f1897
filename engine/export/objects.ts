import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFRef,
  PDFStream,
  PDFString,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';

// Files in the wild hold anything under any key, so these answer undefined where pdf-lib's typed look-ups throw.

export const key = PDFName.of;

export type Text = PDFString | PDFHexString;

export const isText = (object?: PDFObject): object is Text =>
  object instanceof PDFString || object instanceof PDFHexString;

export const asDict = (object?: PDFObject) =>
  object instanceof PDFStream ? object.dict : object instanceof PDFDict ? object : undefined;

export const dictAt = (dict: PDFDict | undefined, name: string) => asDict(dict?.lookup(key(name)));

/** The items of an array entry, references unresolved. */
export function itemsAt(dict: PDFDict | undefined, name: string) {
  const array = dict?.lookup(key(name));
  return array instanceof PDFArray ? array.asArray() : [];
}

export const numbersAt = (dict: PDFDict | undefined, name: string) =>
  itemsAt(dict, name).map((item) => Number(dict?.context.lookup(item)));

export const numberAt = (dict: PDFDict | undefined, name: string, fallback = 0) =>
  Number(dict?.lookup(key(name)) ?? fallback);

/** A name or a string entry as text. */
export function textAt(dict: PDFDict | undefined, name: string) {
  const value = dict?.lookup(key(name));
  return value instanceof PDFName || isText(value) ? value.decodeText() : undefined;
}

/** Visits everything that the document's trailer leads to, once. */
function walk(objects: PDFContext, visit: (object: PDFObject) => void = () => {}) {
  const seen = new Set<PDFObject | undefined>([objects.trailerInfo.Root, objects.trailerInfo.Info]);
  for (const object of seen) {
    if (!object) continue;
    visit(object);
    if (object instanceof PDFRef) seen.add(objects.lookup(object));
    else if (object instanceof PDFStream) seen.add(object.dict);
    else if (object instanceof PDFDict) object.values().forEach((value) => seen.add(value));
    else if (object instanceof PDFArray) object.asArray().forEach((item) => seen.add(item));
  }
  return seen;
}

/** Removes what nothing refers to, such as the remains of earlier revisions. */
export function dropUnreachable(objects: PDFContext) {
  const reached = walk(objects);
  for (const [ref] of objects.enumerateIndirectObjects()) if (!reached.has(ref)) objects.delete(ref);
}

export function replaceStrings(objects: PDFContext, replace: (text: Text) => Text) {
  walk(objects, (object) => {
    if (object instanceof PDFRef) {
      const value = objects.lookup(object);
      if (isText(value)) objects.assign(object, replace(value));
    } else if (object instanceof PDFDict) {
      for (const [name, value] of object.entries()) if (isText(value)) object.set(name, replace(value));
    } else if (object instanceof PDFArray) {
      object.asArray().forEach((item, i) => isText(item) && object.set(i, replace(item)));
    }
  });
}
