import type { Card } from '@/lib/model/paperwork/card';

/** Opens the system's form for a new contact, or saves a vCard under `fileName` where there is none. */
export type AddContact = (card: Card, fileName: string) => Promise<void>;
