import { PDFHexString, PDFInvalidObject, type PDFDocument } from '@cantoo/pdf-lib';
import type { Bytes } from '@/lib/model/bytes';
import { NEEDS_PICTURES } from '@/lib/model/exportPlan';
import { Problem } from '@/lib/model/problem';
import { dropUnreachable, key, replaceStrings } from './objects';

const EVERYTHING_ALLOWED = {
  printing: 'highResolution',
  modifying: true,
  copying: true,
  annotating: true,
  fillingForms: true,
  contentAccessibility: true,
  documentAssembly: true,
} as const;

function protect(pdf: PDFDocument, password: string) {
  // What pdf-lib could not parse, it would copy out as it is.
  if (pdf.context.enumerateIndirectObjects().some(([, object]) => object instanceof PDFInvalidObject))
    throw new Problem(NEEDS_PICTURES);
  pdf.encrypt({
    algorithm: 'AES-256',
    // The standard has readers apply NFKC to what is typed, and many do not. Either spelling opens the file.
    userPassword: password.normalize('NFC'),
    ownerPassword: password.normalize('NFKC'),
    permissions: EVERYTHING_ALLOWED,
  });
  // pdf-lib encrypts streams only. Under AES-256 every object has the same key.
  const encrypt = pdf.context.security!.getEncryptFn(0, 0);
  replaceStrings(pdf.context, (text) => PDFHexString.fromBytes(encrypt(text.asBytes())));
}

/** Writes the document as one revision that holds nothing unused. */
export async function savePdf(pdf: PDFDocument, password?: string) {
  await pdf.flush();
  // XMP may claim PDF/A, which forbids encryption.
  if (password) pdf.catalog.delete(key('Metadata'));
  dropUnreachable(pdf.context);
  if (password) protect(pdf, password);
  const options = { updateFieldAppearances: false, addDefaultPage: false, objectsPerTick: Infinity };
  // Strings inside object streams must not be encrypted one by one.
  return (await pdf.save(password ? { ...options, useObjectStreams: false } : options)) as Bytes;
}
