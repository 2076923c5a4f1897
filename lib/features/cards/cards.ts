import { readCard, type Card } from '@/lib/model/paperwork/card';
import { addContact } from '@/lib/platform/contacts';
import { safeFileName } from '../export/fileName';
import { readDocumentContent } from '../library/pageContent';
import { requirePro } from '../pro/limits';
import { whenRead } from '../reading/ocrState';

/** What the card says, front first, once it has been recognised. */
export async function readCardOf(documentId: string): Promise<Card> {
  await whenRead(documentId);
  const sides = (await readDocumentContent(documentId)).slice(0, 2).map(({ words }) => readCard(words));
  const first = (field: keyof Card) => sides.find((side) => side[field])?.[field] ?? '';
  return { name: first('name'), company: first('company'), phone: first('phone'), email: first('email') };
}

export async function addToContacts(card: Card) {
  requirePro();
  await addContact(card, safeFileName(card.name || card.company, '.vcf'));
}
