import initSqlite from '@sqlite.org/sqlite-wasm';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTransactions } from '../storage/transactions';
import { syncOnce } from './replica';
import { selectRows } from './rowStore';

const sqlite = await initSqlite();
let counter = 0;
const newId = () => `id${++counter}`;
const text = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

interface Parcel {
  to: Device;
  name: string;
  /** Null carries a removal. */
  bytes: Uint8Array | null;
}

/** A device with a library of its own and its own copy of the folder, whose changes go out as parcels. */
async function createDevice(post: (from: string, name: string, bytes: Uint8Array | null) => void) {
  const database = new sqlite.oo1.DB(':memory:');
  const store = createTransactions(async () => ({
    query: async (source, values) => database.selectArrays(source, values.length > 0 ? values : undefined) as any,
    script: async (source) => void database.exec(source),
  }));
  await store.openDatabase();
  const name = newId();
  const [files, copy] = [new Map<string, any>(), new Map<string, any>()];
  const change = async (file: string, bytes: Uint8Array | null) => {
    if (bytes) copy.set(file, bytes);
    else copy.delete(file);
    post(name, file, bytes);
  };
  const folder = {
    list: async () => [...copy.keys()],
    read: async (file) => copy.get(file) ?? null,
    write: change,
    remove: (file) => change(file, null),
  };
  const fileStore = {
    has: async (file) => files.has(file),
    read: async (file) => files.get(file),
    size: async (file) => files.get(file).length,
    write: async (file, bytes) => void files.set(file, bytes),
  };
  const column = (source: string, ...values) =>
    database.selectValues(source, values.length > 0 ? values : undefined) as string[];
  const release = async () => {
    const used = column(`SELECT source ->> 'file' FROM pages`);
    [...files.keys()].filter((file) => !used.includes(file)).forEach((file) => files.delete(file));
  };
  const run = (query) => store.write((db) => db.run(query));

  async function addPage(documentId: string, id = newId()) {
    files.set(`${id}.photo`, new TextEncoder().encode(`photo of ${id}`));
    await run(
      sql`INSERT INTO pages VALUES (${id}, ${documentId}, 0, ${JSON.stringify({ kind: 'photo', file: `${id}.photo` })}, ${id}, 'done')`,
    );
    await run(
      sql`INSERT INTO page_texts VALUES (${id}, ${JSON.stringify({ recognised: true, words: `words of ${documentId}.` })})`,
    );
  }

  const device = {
    name,
    files,
    copy,
    column,
    addPage,
    actor: newId(),
    sync: () => syncOnce({ ...store, device: name, actor: device.actor, files: fileStore, newId, release }, folder),
    async scan(id = newId()) {
      await run(sql`INSERT INTO documents VALUES (${id}, 'Scan', 0, 'other', 0, NULL, NULL, 0, 0, 0, 1, 1, NULL)`);
      await addPage(id, `${id}-page`);
    },
    set: (id: string, field: string, value: unknown) =>
      run(sql`UPDATE documents SET ${sql.raw(field)} = ${value} WHERE id = ${id}`),
    mark: (pageId: string, kind: string, place: string, id = newId()) =>
      run(sql`INSERT INTO markups VALUES (${id}, ${pageId}, ${kind}, '#000000', ${place}, 1)`),
    move: (id: string, place: string) => run(sql`UPDATE markups SET geometry = ${place} WHERE id = ${id}`),
    remove: (table: string, id: string) => run(sql`DELETE FROM ${sql.raw(table)} WHERE id = ${id}`).then(release),
    places: () => column('SELECT geometry FROM markups ORDER BY geometry'),
    library: () =>
      Promise.all(column('SELECT id FROM documents ORDER BY id').map((id) => store.read((db) => selectRows(db, id)))),
  };
  return device;
}

type Device = Awaited<ReturnType<typeof createDevice>>;

async function createCloud(count: number) {
  const parcels: Parcel[] = [];
  const devices: Device[] = [];
  const latest = new Map<string, Uint8Array | null>();
  function post(from, name, bytes) {
    latest.set(name, bytes);
    parcels.push(...devices.filter((to) => to.name !== from).map((to) => ({ to, name, bytes })));
  }
  for (let i = 0; i < count; i++) devices.push(await createDevice(post));
  const land = ({ to, name, bytes }: Parcel) => (bytes ? to.copy.set(name, bytes) : to.copy.delete(name));

  /** Brings every copy of the folder up to date, as a cloud does in the end, and syncs until no device has more to say. */
  async function settle() {
    for (let round = 0; round < 30; round++) {
      parcels.length = 0;
      for (const to of devices) latest.forEach((bytes, name) => land({ to, name, bytes }));
      for (const device of devices) await device.sync();
      if (parcels.length === 0 && round > 0) return;
    }
    throw new Error('The devices never fell silent');
  }
  return { devices, parcels, land, settle };
}

describe('two devices that share a document', () => {
  async function shared() {
    const cloud = await createCloud(2);
    const [a, b] = cloud.devices;
    await a.scan('doc');
    await a.mark('doc-page', 'redaction', 'first', 'box');
    await cloud.settle();
    return { ...cloud, a, b };
  }

  test('edits to different fields and markups both survive', async () => {
    const { a, b, settle } = await shared();
    await a.set('doc', 'title', 'Lease');
    await a.mark('doc-page', 'ink', 'from a');
    await b.set('doc', 'category', 'contract');
    await b.mark('doc-page', 'ink', 'from b');
    await settle();
    for (const device of [a, b]) {
      expect(device.column(`SELECT title || ' ' || category FROM documents`)).toEqual(['Lease contract']);
      expect(device.places()).toEqual(['first', 'from a', 'from b']);
    }
  });

  test('a redaction moved on both stays in both places, and one moved while deleted stays', async () => {
    const { a, b, settle } = await shared();
    await a.move('box', 'left');
    await b.move('box', 'right');
    await settle();
    expect([a.places(), b.places()]).toEqual(Array(2).fill(['left', 'right']));
    await a.move('box', 'wider');
    await b.remove('markups', 'box');
    await settle();
    expect(b.places()).toContain('wider');
  });

  test.each([
    ['a delete', (a: Device) => a.set('doc', 'deleted_at', 5)],
    ['a purge', (a: Device) => a.remove('documents', 'doc')],
    ['a deleted page', (a: Device) => a.remove('pages', 'doc-page')],
  ])('%s against an edit leaves the edit in Recently Deleted', async (_, remove) => {
    const { a, b, settle } = await shared();
    await remove(a);
    await b.mark('doc-page', 'ink', 'late note');
    await settle();
    const inDeleted = `SELECT geometry FROM markups JOIN pages ON pages.id = page_id JOIN documents ON documents.id = document_id
      WHERE deleted_at IS NOT NULL ORDER BY geometry`;
    expect([a.column(inDeleted), b.column(inDeleted)]).toEqual(Array(2).fill(['first', 'late note']));
    expect(a.files.size).toBe(1);
  });

  test('a purge takes the files and the words out of the folder, even while the other device is away', async () => {
    const { a, b, settle } = await shared();
    await b.mark('doc-page', 'ink', 'note');
    await settle();
    await a.remove('documents', 'doc');
    await a.sync();
    expect([...a.copy.values()].map(text).join()).not.toMatch(/words of|photo of|Scan/);
    await settle();
    expect([await b.library(), b.files.size, b.copy.size]).toEqual([[], 0, 1]);
  });

  test('a document waits for its source, and for a later entry that is half written', async () => {
    const { devices, parcels, land, settle } = await createCloud(2);
    const [a, b] = devices;
    await a.scan('doc');
    await a.sync();
    await a.mark('doc-page', 'redaction', 'box');
    await a.sync();
    const [source, first, second] = parcels;
    const half = (parcel: Parcel) => ({ ...parcel, bytes: parcel.bytes!.slice(0, 8) });
    for (const arrived of [[first], [half(source)], [source, half(second)]]) {
      arrived.forEach(land);
      expect([await b.sync(), await b.library()]).toEqual([1, []]);
    }
    await settle();
    expect(b.places()).toEqual(['box']);
  });
});

test('three devices converge and lose nothing, though files come late, out of order, twice or half written', async () => {
  const actions = [
    'scan',
    'addPage',
    'mark',
    'mark',
    'move',
    'move',
    'unmark',
    'rename',
    'trash',
    'removePage',
    'purge',
    'restart',
  ];
  const traffic = [
    'sync',
    'sync',
    'sync',
    'sync',
    'sync',
    'deliver',
    'deliver',
    'deliverAll',
    'deliverAll',
    'deliverTwice',
    'deliverHalf',
  ];
  const step = fc.tuple(fc.constantFrom(...actions, ...traffic, ...traffic), fc.nat(2), fc.nat(999));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 120, size: 'max' }), async (steps) => {
      const { devices, parcels, land, settle } = await createCloud(3);
      await devices[0].scan();
      await settle();
      /** Where redactions were put, until someone who could see one moved it or deleted it or what it lay on. */
      const owed = new Set<string>();

      for (const [action, who, choice] of steps) {
        const device = devices[who];
        const any = (table: string) =>
          ((ids) => ids[choice % ids.length])(device.column(`SELECT id FROM ${table} ORDER BY id`));
        const [document, page, markup, parcel] = [
          any('documents'),
          any('pages'),
          any('markups'),
          parcels[choice % parcels.length],
        ];
        const [before, place] = [device.places(), newId()];

        if (action === 'scan') await device.scan();
        if (action === 'restart') device.actor = newId();
        if (action === 'addPage' && document) await device.addPage(document);
        if (action === 'rename' && document) await device.set(document, 'title', place);
        if (action === 'trash' && document) await device.set(document, 'deleted_at', choice % 2 || null);
        if (action === 'purge' && document) await device.remove('documents', document);
        if (action === 'removePage' && page) await device.remove('pages', page);
        if (action === 'mark' && page) await device.mark(page, 'redaction', place);
        if (action === 'move' && markup) await device.move(markup, place);
        if (action === 'unmark' && markup) await device.remove('markups', markup);
        if (actions.includes(action)) {
          const after = device.places();
          before.filter((old) => !after.includes(old)).forEach((old) => owed.delete(old));
          if (after.includes(place)) owed.add(place);
        }

        if (action === 'sync') await device.sync();
        if (action === 'deliverAll') parcels.splice(0).forEach(land);
        if (action === 'deliver' && parcel) parcels.splice(parcels.indexOf(parcel), 1).forEach(land);
        if (action === 'deliverTwice' && parcel) land(parcel);
        if (action === 'deliverHalf' && parcel?.bytes)
          land({ ...parcel, bytes: parcel.bytes.slice(0, parcel.bytes.length / 2) });
      }

      await settle();
      const [first, ...others] = await Promise.all(devices.map((device) => device.library()));
      expect(others).toEqual([first, first]);
      for (const device of devices) {
        expect(device.places()).toEqual(expect.arrayContaining([...owed]));
        for (const file of device.column(`SELECT source ->> 'file' FROM pages`)) {
          expect(text(device.files.get(file))).toBe(`photo of ${file.replace('.photo', '')}`);
        }
        expect(await device.sync()).toBe(0);
      }
    }),
    { numRuns: 40, endOnFailure: true },
  );
});
