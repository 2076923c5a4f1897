import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { insertDocument } from '../library/documents';
import { read, write } from './database';
import { liveQuery, queryClient } from './liveQueries';
import { openLibrary } from './openLibrary';
import { documents } from './tables';

test('a slow query answers while writes keep coming, and ends on the last of them', async () => {
  await openLibrary();
  async function countSlowly() {
    const count = await read((db) => db.$count(documents));
    for (let i = 0; i < 4; i++) await read(async () => {});
    return count;
  }
  const observer = new QueryObserver(queryClient, liveQuery(['count'], [documents], countSlowly));
  const stop = observer.subscribe(() => {});
  for (let i = 0; i < 20; i++) await write((db) => insertDocument(db, {}));
  expect(observer.getCurrentResult().data).toBeDefined();
  await waitFor(() => expect(observer.getCurrentResult().data).toBe(20), { timeout: 20_000 });
  stop();
});
