import type { Bytes } from '@/lib/model/bytes';
import { Problem } from '@/lib/model/problem';
import type { Folder } from '@/lib/platform/folder/types';
import { entrySchema, FORMAT, type Entry } from './state';

export interface EntryName {
  name: string;
  device: string;
  stamp: number;
  scope: string;
}

// A cloud drive may name a second copy "… 2.json".
const ENTRY_NAME = /^([\w-]+)\.(\d+)\.([\w~-]+).*\.json$/;

export const entryName = (device: string, stamp: number, scope: string) => `${device}.${stamp}.${scope}.json`;

/** Each document has its own copy of a source, so purging one can never take a file from another. */
export const sourceName = (scope: string, source: string) => `${scope}.${source}`;

export function entriesByScope(names: Iterable<string>) {
  const found = new Map<string, EntryName[]>();
  for (const name of names) {
    const [, device, stamp, scope] = ENTRY_NAME.exec(name) ?? [];
    if (scope) found.set(scope, [...(found.get(scope) ?? []), { name, device, stamp: Number(stamp), scope }]);
  }
  return found;
}

export const encodeJson = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)) as Bytes;

/** Null for a file that is missing or half written. */
export function decodeJson(bytes: Bytes | null): unknown {
  try {
    return bytes && JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

/** Null until the entry has arrived whole. */
export async function readEntry(folder: Folder, { name, scope }: EntryName): Promise<Entry | null> {
  const content = decodeJson(await folder.read(name));
  if (Number((content as { format?: number } | null)?.format) > FORMAT) throw new Problem('sync.newerFormat');
  const { data } = entrySchema.safeParse(content);
  return data?.scope === scope ? data : null;
}
