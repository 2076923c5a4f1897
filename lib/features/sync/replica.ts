import { eq, notInArray } from 'drizzle-orm';
import type { Page } from '@/lib/model/page';
import type { FileStore } from '@/lib/platform/files/types';
import type { Folder } from '@/lib/platform/folder/types';
import { documents, pages } from '../storage/tables';
import type { createTransactions } from '../storage/transactions';
import { encodeJson, entriesByScope, entryName, readEntry, sourceName, type EntryName } from './folderLayout';
import { mergeAll } from './merge';
import { sourcesOf } from './rows';
import { putRows } from './rowStore';
import { FORMAT, isSameState, type Entry } from './state';
import { replaceState, scopes, sealState, tick, type Scope } from './stateStore';

/** One device's library, as sync needs it. */
export interface Replica extends Pick<ReturnType<typeof createTransactions>, 'read' | 'write'> {
  /** Names this device's log. */
  device: string;
  actor: string;
  files: Pick<FileStore, 'has' | 'read' | 'write' | 'size'>;
  newId(): string;
  /** Called with the pages that a merge removed or changed. */
  release(former: Page[]): Promise<void>;
}

interface Round extends Replica {
  folder: Folder;
  names: Set<string>;
}

type Arrival = EntryName & { entry: Entry };

async function fetchSource({ folder, files }: Round, scope: string, source: string, arrivals: Arrival[]) {
  const bytes = await folder.read(sourceName(scope, source));
  if (!bytes || !arrivals.some(({ entry }) => entry.sources[source] === bytes.length)) return false;
  await files.write(source, bytes);
  return true;
}

/** Merges entries in one transaction. False, with nothing changed, while a source that they need is on its way. */
async function takeIn(round: Round, scope: string, arrivals: Arrival[]): Promise<boolean> {
  const { missing, former } = await round.write(async (db) => {
    const own = await sealState(db, scope, round.actor);
    const { state, kept } = mergeAll(
      own,
      arrivals.map(({ entry }) => entry),
      Date.now(),
    );
    if (isSameState(own, state)) return {};
    const needed = sourcesOf([...state.rows, ...kept]);
    const present = await Promise.all(needed.map((source) => round.files.has(source)));
    if (present.includes(false)) return { missing: needed.filter((_, i) => !present[i]) };

    const pagesNow = () => db.select().from(pages).where(eq(pages.documentId, scope));
    const before = await pagesNow();
    await replaceState(db, scope, own, state, round.newId);
    await putRows(db, kept, 'keep', round.newId);
    const revisions = new Set((await pagesNow()).map(({ revision }) => revision));
    return { former: before.filter(({ revision }) => !revisions.has(revision)) };
  });
  if (former?.length) await round.release(former);
  if (!missing) return true;
  for (const source of missing) if (!(await fetchSource(round, scope, source, arrivals))) return false;
  return takeIn(round, scope, arrivals);
}

/** Makes sure that the folder holds this device's state of the scope, and returns the name of the entry that does. */
async function giveOut(round: Round, scope: string, known: Scope['sources'], merged: Arrival[]) {
  const { folder, files, names } = round;
  const { state, stamp } = await round.write(async (db) => ({
    state: await sealState(db, scope, round.actor),
    stamp: await tick(db),
  }));
  const arrived: Scope['sources'] = Object.assign({}, ...merged.map(({ entry }) => entry.sources));

  const sources: Scope['sources'] = {};
  for (const source of sourcesOf(state.rows)) {
    sources[source] = await files.size(source);
    // A file of this name that no entry vouches for may be what a crash left of an upload.
    const isThere = names.has(sourceName(scope, source)) && (known[source] || arrived[source]);
    if (!isThere) await folder.write(sourceName(scope, source), await files.read(source));
  }

  // Of equal entries every device keeps the same one, or they would remove each other's.
  const equal = merged.filter(({ entry }) => isSameState(entry, state)).map(({ name }) => name);
  if (state.head && names.has(state.head)) equal.push(state.head);
  const head = equal.sort().at(-1) ?? entryName(round.device, stamp, scope);
  if (equal.length === 0)
    await folder.write(
      head,
      encodeJson({ format: FORMAT, scope, seen: state.seen, sources, rows: state.rows } satisfies Entry),
    );

  const retired = Object.keys({ ...known, ...arrived }).filter((source) => !(source in sources));
  const all = { ...sources, ...Object.fromEntries(retired.map((source) => [source, 0])) };
  await round.write((db) => db.update(scopes).set({ head, sources: all }).where(eq(scopes.id, scope)));
  return { head, retired };
}

/** Returns whether the scope still waits for a file. */
async function syncScope(round: Round, scope: string, own: Scope | undefined, entries: EntryName[]) {
  const arrivals: Arrival[] = [];
  const unreadable: EntryName[] = [];
  for (const name of entries.filter((entry) => entry.name !== own?.head)) {
    const entry = await readEntry(round.folder, name);
    if (entry) arrivals.push({ ...name, entry });
    else unreadable.push(name);
  }
  // A later entry that is still on its way may hold a redaction.
  const awaited = unreadable.filter(({ device }) => device !== round.device);
  const mustWait = !own && awaited.some(({ stamp }) => arrivals.every((arrival) => arrival.stamp < stamp));
  const merged = arrivals.length > 0 && !mustWait && (await takeIn(round, scope, arrivals)) ? arrivals : [];
  if (!own && merged.length === 0) return true;

  const { head, retired } = await giveOut(round, scope, own?.sources ?? {}, merged);
  const superseded = [...merged, ...unreadable.filter(({ device }) => device === round.device)].map(({ name }) => name);
  for (const name of [...superseded, own?.head, ...retired.map((source) => sourceName(scope, source))]) {
    if (name && name !== head && round.names.has(name)) await round.folder.remove(name);
  }
  return awaited.length > 0 || merged.length < arrivals.length;
}

const isSettled = ({ id, stamp, sealed, head, sources }: Scope, entries: EntryName[], names: Set<string>) =>
  stamp === sealed &&
  entries.length === 1 &&
  entries[0].name === head &&
  Object.entries(sources).every(([source, size]) => names.has(sourceName(id, source)) === size > 0);

/** Brings the library and the folder into step, and returns how many documents still wait for files. */
export async function syncOnce(replica: Replica, folder: Folder) {
  const round = { ...replica, folder, names: new Set(await folder.list()) };
  const entries = entriesByScope(round.names);
  const saved = await replica.read((db) => {
    const drafts = db.select({ id: documents.id }).from(documents).where(eq(documents.isDraft, true));
    return db.select().from(scopes).where(notInArray(scopes.id, drafts));
  });
  const ownScopes = new Map(saved.map((scope) => [scope.id, scope]));

  let waiting = 0;
  const failures: unknown[] = [];
  for (const scope of new Set([...ownScopes.keys(), ...entries.keys()])) {
    const [own, named] = [ownScopes.get(scope), entries.get(scope) ?? []];
    if (own && isSettled(own, named, round.names)) continue;
    // One bad document must not hold up the others.
    if (await syncScope(round, scope, own, named).catch((error) => void failures.push(error))) waiting++;
  }
  if (failures.length > 0) throw failures[0];
  return waiting;
}
