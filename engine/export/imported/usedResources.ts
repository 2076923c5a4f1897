import { PDFName, PDFRawStream, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import { asDict, dictAt, key, textAt } from '../objects';
import { operatorsIn } from './contents';

const NAME = String.raw`\/([^\s()<>[\]{}/%]+)`;

/** How operators name each kind of resource that can carry something of a page. Colour spaces cannot. */
const USES = {
  XObject: new RegExp(String.raw`${NAME}\s+Do`, 'g'),
  Pattern: new RegExp(String.raw`${NAME}\s+(?:scn|SCN)`, 'g'),
  Shading: new RegExp(String.raw`${NAME}\s+sh`, 'g'),
  ExtGState: new RegExp(String.raw`${NAME}\s+gs`, 'g'),
  Font: new RegExp(String.raw`${NAME}\s+\S+\s+Tf`, 'g'),
  Properties: new RegExp(String.raw`${NAME}\s+(?:BDC|DP)`, 'g'),
};

/** The operators of a form, a tiling pattern or a Type 3 font. */
export function operatorsOf(owner: PDFObject | undefined) {
  const dict = asDict(owner);
  if (owner instanceof PDFRawStream) return textAt(dict, 'Subtype') === 'Image' ? '' : operatorsIn([owner]);
  const glyphs = dictAt(dict, 'CharProcs');
  return operatorsIn(glyphs?.values().map((glyph) => glyphs.context.lookup(glyph)) ?? []);
}

/** The resources that these operators use. Producers often give every page the resources of all. */
export function usedResources(resources: PDFDict, operators: string) {
  const { context: objects } = resources;
  const used = objects.obj({ ColorSpace: resources.get(key('ColorSpace')) });
  const pending = [operators];
  for (const content of pending) {
    for (const [kind, pattern] of Object.entries(USES)) {
      const all = dictAt(resources, kind);
      const kept = dictAt(used, kind) ?? objects.obj({});
      for (const [, spelling] of all ? content.matchAll(pattern) : []) {
        const name = PDFName.of(spelling);
        const resource = all!.get(name);
        if (!resource || kept.has(name)) continue;
        kept.set(name, resource);
        used.set(key(kind), kept);
        // One without resources of its own draws on these.
        const value = objects.lookup(resource);
        if (!asDict(value)?.has(key('Resources'))) pending.push(operatorsOf(value));
      }
    }
  }
  return used;
}
