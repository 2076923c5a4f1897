import { fold } from '../fold';
import type { Word } from '../word';
import { cellsOf, rowsOf } from './rows';
import { LEGAL_FORM, TRADE } from './vendor';

export interface Card {
  name: string;
  company: string;
  phone: string;
  email: string;
}

const EMAIL = /[\w.+-]+ ?@ ?[\w-]+(\.[\w-]+)+/;
const PHONE = /\+?\(?\d[\d ()./-]{6,}\d/;
const JOB =
  /manag|direct|engineer|officer|presid|found|consult|design|sales|\bhead\b|\bce?[eft]o\b|partner|leiter|fuhrer|berater|gerente|ingenie|engenh|\bchef|responsable|adviseur|eigenaar|advo[cg]a|abogad/;
const PERSON = /^\p{Lu}[\p{L}.'’-]*( [\p{L}.'’-]+){1,3}$/u;

const letters = (text: string) => fold(text).replace(/[^a-z]/g, '');

export function readCard(words: Word[]): Card {
  const lines = rowsOf(words).flatMap((row) => cellsOf(row, 2));
  const texts = lines.map(({ text }) => text);
  const email = texts.map((text) => EMAIL.exec(text)?.[0].replaceAll(' ', '')).find(Boolean) ?? '';
  const phone = texts.map((text) => PHONE.exec(text.replace(/\bfax\b.*/i, ''))?.[0]).find(Boolean) ?? '';
  const [mailbox, domain] = email.split(/@|\.\w+$/).map(letters);

  const largestFirst = lines
    .filter(({ text }) => !/[\d@]|www\./.test(text) && letters(text).length > 1)
    .sort((a, b) => b.box.height - a.box.height)
    .map(({ text }) => text);
  const isFirm = (text: string) => LEGAL_FORM.test(fold(text)) || TRADE.test(fold(text));
  const people = largestFirst.filter((text) => PERSON.test(text) && !isFirm(text) && !JOB.test(fold(text)));
  const ownsMailbox = (text: string) =>
    text.split(' ').some((part) => part.length > 2 && mailbox.includes(letters(part)));
  const ownsDomain = (text: string) => !!domain && (letters(text).includes(domain) || domain.includes(letters(text)));
  const name = people.find(ownsMailbox) ?? people.find((text) => !ownsDomain(text)) ?? '';
  const others = largestFirst.filter((text) => text !== name);
  const company = others.find(isFirm) ?? others.find(ownsDomain) ?? others.find((text) => !JOB.test(fold(text))) ?? '';
  return { name, company, phone, email };
}

/** The last word is taken for the family name. */
export function splitName(name: string) {
  const parts = name.trim().split(/\s+/);
  return { family: parts.length > 1 ? parts.pop()! : '', given: parts.join(' ') };
}

export function vCardOf({ name, company, phone, email }: Card) {
  const escaped = (text: string) =>
    text
      .trim()
      .replace(/[\\;,]/g, '\\$&')
      .replace(/[\r\n]+/g, '\\n');
  const { given, family } = splitName(name);
  const optional = Object.entries({ ORG: company, TEL: phone, EMAIL: email }).filter(([, value]) => value.trim());
  const lines = [
    `N:${escaped(family)};${escaped(given)};;;`,
    `FN:${escaped(name || company)}`,
    ...optional.map(([key, value]) => `${key}:${escaped(value)}`),
  ];
  return ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n');
}
