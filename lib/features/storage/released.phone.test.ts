import { readDocumentContent } from '../library/pageContent';
import { read } from './database';
import { openLibrary } from './openLibrary';
import { documents } from './tables';

test('a library stored by 0.1.0 opens with its page, words and redaction', async () => {
  await (globalThis as any).placeDatabase('/databases/library.db', 'test/fixtures/library-0.1.0/library.db');
  await openLibrary();
  const stored = await read((db) => db.select().from(documents));
  expect(stored).toMatchObject([{ title: 'Lease' }]);
  expect(await readDocumentContent(stored[0].id)).toMatchObject([
    {
      page: { source: { kind: 'photo' } },
      markups: [{ kind: 'redaction' }],
      words: [{ text: 'Größe' }],
      hiddenWords: [{ text: 'secret' }],
    },
  ]);
});
