import fc from 'fast-check';
import { WHOLE_PHOTO } from '@/lib/model/frame';
import { boxOf } from '@/lib/model/markup';
import { insertDocument } from '../library/documents';
import { readDocumentContent } from '../library/pageContent';
import { appendPages, revisePhotoPage } from '../library/pages';
import { putPageText } from '../library/pageText';
import { turned } from '../photo/framing';
import { write } from '../storage/database';
import { openLibrary } from '../storage/openLibrary';
import { chooseTool, duplicate, recolour, removeAllMarkup, removeSelected, travel } from './commands';
import { openEditor } from './openEditor';
import { retype } from './typing';

beforeAll(openLibrary);

/** A page of 600 × 800 points whose one line of text lies at y = 80. */
async function openPage() {
  const frame = { crop: WHOLE_PHOTO, turn: 0, size: { width: 600, height: 800 } } as const;
  const page = await write(async (db) => {
    const [added] = await appendPages(db, (await insertDocument(db)).id, [
      { kind: 'photo', file: 'a.photo', frame, cleanup: [] } as any,
    ]);
    const words = ['Account', '4471920365'].map((text, i) => ({
      text,
      line: 0,
      confidence: 1,
      box: { x: 0.1 + 0.2 * i, y: 0.1, width: 0.15, height: 0.02 },
    }));
    await putPageText(db, added.id, { words, frame, recognised: true });
    return added;
  });
  const editor = await openEditor(page.documentId);
  await editor.showPage(page);
  const contact = ([x, y]: number[], device: any) => ({ page, point: { x, y }, at: { x, y }, scale: 1, device });
  async function gesture(path: number[][], device = 'finger') {
    editor.pointer.press(contact(path[0], device));
    for (const point of path.slice(1)) editor.pointer.move(contact(point, device));
    await editor.pointer.release(contact(path.at(-1)!, device));
  }
  async function stored() {
    await new Promise((resolve) => setTimeout(resolve));
    return (await readDocumentContent(page.documentId))[0];
  }
  return { editor, page, contact, gesture, stored };
}

test('a swipe redacts the word under it at once, and undo brings the word back', async () => {
  const { editor, gesture, stored } = await openPage();
  chooseTool(editor, 'redact');
  await gesture([
    [185, 88],
    [220, 88],
    [265, 89],
  ]);
  expect((await stored()).words.map(({ text }) => text)).toEqual(['Account']);
  travel(editor, 'undo');
  expect((await stored()).words).toHaveLength(2);
  editor.close();
});

test('a cancelled stroke leaves nothing, and once a stylus is used a palm draws nothing', async () => {
  const { editor, contact, gesture, stored } = await openPage();
  editor.pointer.press(contact([10, 10], 'finger'));
  editor.pointer.move(contact([90, 90], 'finger'));
  editor.pointer.cancel();
  await gesture(
    [
      [100, 300],
      [200, 300],
    ],
    'stylus',
  );
  await gesture([
    [100, 500],
    [200, 500],
  ]);
  expect((await stored()).markups.map((markup) => Math.round(boxOf(markup).y / 100))).toEqual([3]);
  editor.close();
});

test('a redaction stays on its word when the page is turned', async () => {
  const { editor, page, gesture, stored } = await openPage();
  chooseTool(editor, 'redact');
  await gesture([[220, 88]]);
  editor.close();
  await revisePhotoPage(page.id, (source) => turned(source, 1));
  const { markups, hiddenWords } = await stored();
  expect(hiddenWords.map(({ text }) => text)).toEqual(['4471920365']);
  expect(boxOf(markups[0]).x).toBeGreaterThan(690);
});

test('any edits, then undo, give back the start, and redo gives back the end', async () => {
  const spot = fc.tuple(fc.integer({ min: 50, max: 250 }), fc.integer({ min: 60, max: 160 }));
  const tool = fc.constantFrom('pen', 'highlighter', 'redact', 'text', 'select', 'select', 'eraser');
  const step = fc.tuple(
    tool,
    fc.array(spot, { minLength: 1, maxLength: 4 }),
    fc.constantFrom('', '', 'recolour', 'duplicate', 'delete', 'undo', 'clear'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 12 }), async (steps) => {
      const { editor, gesture, stored } = await openPage();
      for (const [name, path, then] of steps) {
        chooseTool(editor, name === 'eraser' ? 'pen' : name);
        editor.state.setState({ isErasing: name === 'eraser' });
        await gesture(path);
        await retype(editor, { content: 'note' });
        if (then === 'recolour') await recolour(editor, '#059669');
        if (then === 'duplicate') await duplicate(editor);
        if (then === 'delete') await removeSelected(editor);
        if (then === 'clear') await removeAllMarkup(editor);
        if (then === 'undo') travel(editor, 'undo');
      }
      const end = (await stored()).markups;
      let undone = 0;
      for (; editor.session.store.getState().canUndo; undone++) travel(editor, 'undo');
      expect((await stored()).markups).toEqual([]);
      while (undone-- > 0) travel(editor, 'redo');
      expect((await stored()).markups).toEqual(end);
      editor.close();
    }),
    { numRuns: 25 },
  );
});
