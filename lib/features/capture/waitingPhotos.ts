import { eq, sql } from 'drizzle-orm';
import type { Bytes } from '@/lib/model/bytes';
import { describePhoto } from '@/lib/model/photoFile';
import type { PhotoRequest } from '@/lib/model/photoRequest';
import { files } from '@/lib/platform/files';
import { read, write, type Database } from '../storage/database';
import { storeSource } from '../storage/storedFiles';
import { waitingPhotos } from '../storage/tables';

/** Stores a photo whose page is still to be found, so that a crash loses nothing. Returns its file. */
export async function holdPhoto(bytes: Bytes, request: PhotoRequest) {
  describePhoto(bytes);
  const file = await storeSource(bytes, 'photo');
  try {
    await write((db) => db.insert(waitingPhotos).values({ file, request }));
  } catch (error) {
    await files.remove(file);
    throw error;
  }
  return file;
}

export const endWaiting = (db: Database, file: string) => db.delete(waitingPhotos).where(eq(waitingPhotos.file, file));

export async function dropPhoto(file: string) {
  await write((db) => endWaiting(db, file));
  await files.remove(file);
}

/** In the order that they were handed in. */
export const readWaitingPhotos = () =>
  read((db) =>
    db
      .select()
      .from(waitingPhotos)
      .orderBy(sql`rowid`),
  );
