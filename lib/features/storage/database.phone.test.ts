import { Problem } from '@/lib/model/problem';
import { insertDocument, readDocument, renameDocument } from '../library/documents';
import { onWrite, write } from './database';
import { openLibrary } from './openLibrary';

beforeAll(openLibrary);

test('a failed transaction leaves nothing behind and tells no listener', async () => {
  const heard = jest.fn();
  const stop = onWrite(heard);
  const failing = write(async (db) => {
    await insertDocument(db, { id: 'lost' });
    throw new Problem('common.cancelled');
  });
  await expect(failing).rejects.toThrow('common.cancelled');
  stop();
  expect(await readDocument('lost')).toBeNull();
  expect(heard).not.toHaveBeenCalled();
});

test('writes made at once run one after another, and a title stays text', async () => {
  const title = `O'Neil"; DROP TABLE documents; -- 100%`;
  await Promise.all([write((db) => insertDocument(db, { id: 'kept' })), renameDocument('kept', title)]);
  expect(await readDocument('kept')).toMatchObject({ title, titleIsOwn: true });
});
