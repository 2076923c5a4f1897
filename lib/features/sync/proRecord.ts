import type { Folder } from '@/lib/platform/folder/types';
import { adoptEntitlement, entitlementRecord, entitlementSchema } from '../pro/entitlement';
import { decodeJson, encodeJson } from './folderLayout';

const ENDING = '.purchase';

/** Leaves this device's purchase in the folder, named for its end so that the file never changes. */
export async function sharePurchase(folder: Folder) {
  const record = entitlementRecord.get();
  const name = `pro.${record.expiresAt ?? 'lifetime'}${ENDING}`;
  if (record.isPro && !decodeJson(await folder.read(name))) await folder.write(name, encodeJson(record));
}

/** Takes over the longest-lasting purchase that any device has left in the folder. */
export async function adoptPurchases(folder: Folder) {
  for (const name of (await folder.list()).filter((file) => file.endsWith(ENDING))) {
    const { data } = entitlementSchema.safeParse(decodeJson(await folder.read(name)));
    if (data) await adoptEntitlement(data);
  }
}
