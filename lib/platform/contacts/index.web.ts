import { vCardOf } from '@/lib/model/paperwork/card';
import { download } from '../share/download';
import type { AddContact } from './types';

export const addContact = (async (card, fileName) =>
  download(new Blob([vCardOf(card)], { type: 'text/vcard' }), fileName)) satisfies AddContact;
