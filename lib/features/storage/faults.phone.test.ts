import { readFileSync } from 'node:fs';
import { files } from '@/lib/platform/files';
import { fixtures, startEngine } from '@/test/phone/app';
import { startLife, type Fault } from '@/test/phone/lives';

const MODULES = [
  '../backup/backUp',
  '../backup/restore',
  '../capture/arrivals',
  '../capture/finishScan',
  '../library/documents',
  '../library/pageContent',
  '../markup/addMarkups',
  '../markup/drafts',
  '../pageTools/pageTools',
  '../pro/localStore',
  '../reading/ocrState',
  '../reading/queue',
  '../trash/trash',
  '../../../test/storedDocument',
  './database',
  './liveQueries',
  './openLibrary',
  './tables',
];

async function launch() {
  const life = await startLife();
  const app = Object.assign({ life }, ...MODULES.map((path) => jest.requireActual(path)));
  await app.openLibrary();
  await app.resumeArrivals();
  app.startReading();
  return app;
}

async function stop(app: any) {
  await app.life.end();
  app.queryClient.clear();
}

const documentsOf = (app: any): Promise<any[]> => app.read((db: any) => db.select().from(app.documents));

/** The library once all work has ended, a line for each document. Every source must be there, and nothing else. */
async function settled(app: any) {
  await app.allArrived();
  const [lines, sources] = [[] as string[], new Set<string>()];
  for (const { id, isDraft, deletedAt } of await documentsOf(app)) {
    await app.whenRead(id);
    const pages = (await app.readDocumentContent(id)).map(({ page, words, markups }: any) => {
      sources.add(page.source.file);
      return words.map(({ text }: any) => text).join(' ') + '#'.repeat(markups.length);
    });
    lines.push(`${isDraft ? 'draft' : deletedAt ? 'deleted' : 'saved'}: ${pages.join(' | ')}`);
  }
  expect((await files.list()).filter((name) => /\.(photo|pdf)$/.test(name)).sort()).toEqual([...sources].sort());
  return lines.sort();
}

let photo: Uint8Array;

async function scan(app: any) {
  const { documentId } = await app.addPhoto({ name: 'shot.jpg', read: async () => photo }, { mode: 'document' });
  await app.whenRead(documentId);
  return documentId;
}

async function backupOf(app: any) {
  const chunks: Uint8Array[] = [];
  await app.writeBackup(new WritableStream({ write: (chunk) => void chunks.push(chunk.slice()) }), () => {});
  const zip = new Uint8Array(Buffer.concat(chunks));
  return { size: zip.length, read: async (at: number, length: number) => zip.slice(at, at + length) };
}

/** Each prepares a library, and returns the work that is to be interrupted. */
const STORIES: Record<string, { prepare(app: any): Promise<() => unknown>; before: string[]; after: string[] }> = {
  'capture and recognition': {
    prepare: async (app) => () => scan(app),
    before: [],
    after: ['draft: meter reading enclosed'],
  },
  save: {
    async prepare(app) {
      const { id } = await app.storeDocument('A', ['one']);
      await app.updateDocument(id, { isDraft: true });
      return () => app.saveScan(id);
    },
    before: ['draft: one'],
    after: ['saved: one'],
  },
  editing: {
    async prepare(app) {
      const { id, pages } = await app.storeDocument('A', ['open secret', 'open secret']);
      const box = { x: 90, y: 30, width: 70, height: 40 };
      return () =>
        app.addMarkups(
          id,
          pages.map((page: any) => app.redactionOf(page.id, box)),
        );
    },
    before: ['saved: open secret | open secret'],
    after: ['saved: open# | open#'],
  },
  merge: {
    async prepare(app) {
      await app.entitlements.purchase('lifetime');
      const ids = [(await app.storeDocument('A', ['one'])).id, (await app.storeDocument('B', ['two'])).id];
      return () => app.mergeDocuments(ids);
    },
    before: ['saved: one', 'saved: two'],
    after: ['saved: one', 'saved: one | two', 'saved: two'],
  },
  purge: {
    async prepare(app) {
      await app.storeDocument('Kept', ['kept']);
      const { id } = await app.storeDocument('A', ['one']);
      await app.moveToRecentlyDeleted(id);
      return () => app.deleteNow([id]);
    },
    before: ['deleted: one', 'saved: kept'],
    after: ['saved: kept'],
  },
  'restoring a backup': {
    async prepare(app) {
      const id = await scan(app);
      await app.saveScan(id);
      const backup = await backupOf(app);
      await app.purgeDocuments([id]);
      return () => app.restoreFrom(backup, () => {});
    },
    before: [],
    after: ['saved: meter reading enclosed'],
  },
};

/** Changes that reach the disk before a shot counts as taken: its file, then its row. */
const STEPS_TO_KEEP_A_SHOT = 2;

beforeAll(async () => {
  await startEngine();
  photo = new Uint8Array(readFileSync(await fixtures.photoOf()));
  const elements = ['meter', 'reading', 'enclosed'].map((text, i) => ({
    text,
    confidence: 1,
    boundingBox: { x: 100 + 110 * i, y: 100, width: 100, height: 30 },
  }));
  const lines = [{ boundingBox: { x: 100, y: 100, width: 320, height: 30 }, elements }];
  jest.spyOn((globalThis as any).expo.modules.ExpoMlkitOcr, 'answer').mockResolvedValue({ blocks: [{ lines }] });
});

describe.each<Fault>(['killed', 'diskFull'])('%s at each step', (fault) => {
  test.each(Object.keys(STORIES))('of %s, the library opens with all of the change or none', async (name) => {
    const { prepare, before, after } = STORIES[name];
    let app = await launch();
    for (let steps = 0, isHit = true; isHit; steps++) {
      const work = await prepare(app);
      isHit = false;
      const hit = app.life.failAfter(steps, fault).then(() => (isHit = true));
      const outcome = Promise.resolve(work()).then(
        () => 'done',
        (error) => error.code,
      );
      const shown = await (fault === 'killed' ? Promise.race([outcome, hit]) : outcome);
      await stop(app);

      app = await launch();
      const library = await settled(app);
      const isKeptShot = name.startsWith('capture') && steps >= STEPS_TO_KEEP_A_SHOT;
      expect(shown === 'done' || isKeptShot ? [after] : [before, after]).toContainEqual(library);
      expect(['done', true, 'common.notEnoughSpace']).toContain(shown);
      expect(isHit || steps > 0).toBe(true);
      await app.purgeDocuments((await documentsOf(app)).map(({ id }) => id));
    }
    await stop(app);
  });
});
