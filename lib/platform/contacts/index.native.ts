import { Contact } from 'expo-contacts';
import { splitName } from '@/lib/model/paperwork/card';
import type { AddContact } from './types';

/** The system's own form saves the contact, so the app needs no permission. */
export const addContact: AddContact = async ({ name, company, phone, email }) => {
  const { given, family } = splitName(name);
  await Contact.presentCreateForm({
    givenName: given,
    familyName: family,
    company,
    phones: phone ? [{ label: 'work', number: phone }] : [],
    emails: email ? [{ label: 'work', address: email }] : [],
  });
};
