import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { Directory, Paths } from 'expo-file-system';
import { Problem } from '@/lib/model/problem';
import { files } from '@/lib/platform/files';
import { fixtures, startEngine } from '@/test/phone/app';
import { pdfInsides, pdfText } from '@/test/poppler';
import { purgeDocuments, renameDocument } from '../library/documents';
import { readLibrary } from '../library/libraryList';
import { readDocumentContent } from '../library/pageContent';
import { addMarkups } from '../markup/addMarkups';
import { redactionOf } from '../markup/drafts';
import { importPdf } from '../pdf/importPdf';
import { whenRead } from '../reading/ocrState';
import { startReading } from '../reading/queue';
import { openLibrary } from '../storage/openLibrary';
import { saveFiles } from './deliver';
import { exportPdf } from './exportPdf';

const WORDS = Array.from({ length: 24 }, (_, i) => `w${String.fromCharCode(97 + i).repeat(3)}${10 + i}x`);
let pdf: Uint8Array<ArrayBuffer>;
let webView: any;

async function imported(bytes = pdf) {
  const id = await importPdf(bytes, 'words.pdf');
  await whenRead(id);
  return id;
}

beforeAll(async () => {
  await openLibrary();
  webView = await startEngine();
  startReading();
  pdf = new Uint8Array(
    readFileSync(await fixtures.pdfOf([[0, 6, 12, 18].map((at) => WORDS.slice(at, at + 6).join(' '))])),
  );
});

test('no covered word is ever exported, and every other word is', async () => {
  const box = fc.record({
    x: fc.integer({ min: 40, max: 350 }),
    y: fc.integer({ min: 55, max: 170 }),
    width: fc.integer({ min: 5, max: 120 }),
    height: fc.integer({ min: 10, max: 50 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(box, { minLength: 1, maxLength: 4 }), async (boxes) => {
      const id = await imported();
      const [{ page, words: all }] = await readDocumentContent(id);
      await addMarkups(
        id,
        boxes.map((rect) => redactionOf(page.id, rect)),
      );
      const [{ words }] = await readDocumentContent(id);
      const { bytes, notes } = await exportPdf(id);
      const covered = all.filter(({ box: b }) =>
        boxes.some(
          (r) => r.x <= b.x + 8 && r.x + r.width >= b.x + 22 && r.y <= b.y && r.y + r.height >= b.y + b.height,
        ),
      );
      for (const { text } of covered) expect(pdfText(bytes) + pdfInsides(bytes)).not.toContain(text);
      expect([pdfText(bytes), notes.redaction]).toEqual([words.map(({ text }) => text).join(' '), 'checked']);
      await purgeDocuments([id]);
    }),
    { numRuns: 5 },
  );
});

test('a cut-off or corrupted PDF gives a clear error and no record, or opens', async () => {
  const damage = fc.tuple(fc.boolean(), fc.nat(pdf.length - 1), fc.integer({ min: 1, max: 400 }));
  await fc.assert(
    fc.asyncProperty(damage, async ([isCut, at, length]) => {
      const outcome = await imported(isCut ? pdf.slice(0, at) : pdf.slice().fill(0x78, at, at + length)).catch(
        (error) => error,
      );
      if (typeof outcome === 'string') await purgeDocuments([outcome]);
      else expect(outcome instanceof Problem && outcome.code).toMatch(/^pdf\./);
      expect([await readLibrary(), await files.list()]).toEqual([[], []]);
    }),
    { numRuns: 12 },
  );
});

test('saving into a folder never overwrites, and a title stays a harmless name', async () => {
  const folder = new Directory(Paths.document, 'chosen');
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  const id = await imported();
  await renameDocument(id, '../a/b: c?');
  for (let i = 0; i < 2; i++) await saveFiles([await exportPdf(id)]);
  expect([...new Set(folder.list().map(({ name }) => name))]).toEqual(['a-b- c-.pdf', 'a-b- c- (2).pdf']);
});

test('an export goes through though the system ends the web view in the middle of it', async () => {
  const id = await imported();
  const [{ page }] = await readDocumentContent(id);
  await addMarkups(id, [redactionOf(page.id, { x: 0, y: 0, width: 600, height: 90 })]);
  let restarted: Promise<unknown> | undefined;
  const { bytes } = await exportPdf(id, {
    onProgress: (step) => void (step === 'writing' && (restarted ??= webView.close().then(startEngine))),
  });
  await restarted;
  expect(pdfText(bytes)).toContain(WORDS[23]);
});
