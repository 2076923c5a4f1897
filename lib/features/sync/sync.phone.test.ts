import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { syncPlace } from '@/lib/platform/syncPlace';
import { SYNC_FOLDER } from '@/lib/platform/syncPlace/types';
import { exerciseFolder, FOLDER_CONTRACT } from '@/test/folderContract';
import { insertDocument, purgeDocuments, readDocument } from '../library/documents';
import { entitlementRecord } from '../pro/entitlement';
import { isPro } from '../pro/limits';
import { entitlements } from '../pro/localStore';
import { write } from '../storage/database';
import { openLibrary } from '../storage/openLibrary';
import { startSync, syncNow, turnSyncOn, useSyncStatus } from './sync';

const { iCloud } = globalThis as any;
const status = () => syncNow().then(() => useSyncStatus.getState().state);
const folderText = () => [...iCloud.files.values()].map((bytes) => new TextDecoder().decode(bytes)).join();

beforeAll(openLibrary);

if (Platform.OS === 'android') {
  test('Android has no place to sync through', async () => {
    expect([syncPlace.kind, await syncPlace.open()]).toEqual(['none', null]);
  });
} else {
  beforeEach(() => iCloud.files.clear());

  test('the iCloud folder keeps the contract and leaves no temporary file', async () => {
    expect(await exerciseFolder(await syncPlace.open())).toEqual(FOLDER_CONTRACT);
    expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
  });

  test('a file that iOS has not downloaded is listed, asked for, and can be removed', async () => {
    iCloud.files.set(`${SYNC_FOLDER}/.late.json.icloud`, new Uint8Array(1));
    const folder = (await syncPlace.open())!;
    expect([await folder.list(), await folder.read('late.json')]).toEqual([['late.json'], null]);
    expect(iCloud.requested).toEqual([`${SYNC_FOLDER}/late.json`]);
    await folder.remove('late.json');
    expect(await folder.list()).toEqual([]);
  });

  test('sync needs Pro, queues while paused, leaves drafts out and carries the purchase', async () => {
    const stop = startSync();
    const free = entitlementRecord.get();
    await expect(turnSyncOn()).rejects.toThrow('pro.required');
    await entitlements.purchase('lifetime');
    await turnSyncOn();
    expect(await status()).toBe('upToDate');

    iCloud.available = false;
    const { id } = await write((db) => insertDocument(db, { title: 'Lease' }));
    await write((db) => insertDocument(db, { title: 'Unsaved', isDraft: true }));
    expect(await status()).toBe('unreachable');
    iCloud.available = true;
    await entitlementRecord.set(free);
    expect(await status()).toBe('needsPro');
    expect(folderText()).not.toContain('Lease');

    await entitlements.restore();
    expect([isPro(), await status()]).toEqual([true, 'upToDate']);
    expect(folderText()).toContain('Lease');
    expect(folderText()).not.toContain('Unsaved');

    await purgeDocuments([id]);
    await syncNow();
    expect([await readDocument(id), folderText().includes('Lease')]).toEqual([null, false]);
    stop();
  });
}
