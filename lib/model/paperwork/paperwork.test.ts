import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { amountsIn, parseTypedAmount } from './amounts';
import { analyse } from './analyse';
import { readCard, vCardOf } from './card';
import { withNumbers } from './cellValues';
import { findTables } from './tables';

/** Words as a typewriter would place them: each character is 6 points wide. */
const typed = (text: string) =>
  text.split('\n').flatMap((row, line) =>
    [...row.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      line,
      confidence: 1,
      box: { x: 6 * index, y: 16 * line, width: 6 * word.length, height: 10 },
    })),
  );

const factsOf = (text: string) => analyse([typed(text)]);

test('any amount is read alike in both notations', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
      (cents, locale) => {
        const printed = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }).replaceAll('’', "'");
        expect(amountsIn(`Total ${printed} EUR`)).toEqual([cents]);
      },
    ),
  );
  expect(amountsIn('12.03.2024 19,00% 0,158 kg')).toEqual([]);
  expect(['1.234,5', '1,234.50', '12', '1.234', 'abc'].map(parseTypedAmount)).toEqual([
    '1234.50',
    '1234.50',
    '12.00',
    null,
    null,
  ]);
});

describe('filing', () => {
  test('a receipt’s total is told from the cash given and the change', () => {
    expect(
      factsOf(
        'Bäckerei Sonnenkorn\nMarktstraße 4\nTorte   1.234,56\nSumme EUR   1.234,56\nMwSt 7%   80,77\nGegeben Bar   1.300,00\nRückgeld   65,44\n03.02.2024 09:15',
      ),
    ).toEqual({
      category: 'receipt',
      vendor: 'Bäckerei Sonnenkorn',
      date: '2024-02-03',
      total: '1234.56',
      currency: 'EUR',
      tax: '80.77',
      needsReview: false,
    });
  });

  test.each([
    ['Total $12.50\nCard $12.50\n03/02/2024', '2024-03-02', false],
    ['Total 12,50 €\nTarjeta 12,50\n03/02/2024', '2024-02-03', false],
    ['Totaal 12,50\nPin 12,50\n3 maart 2024', '2024-03-03', false],
    ['Total 12,50\nCartão 12,50\n3 de fevereiro de 2024', '2024-02-03', false],
    ['Total 12.50\nCard 12.50\n03/02/2024', '2024-02-03', true],
    ['Total 12.50\nCard 12.80\nFeb 3, 2024', '2024-02-03', true],
  ])('%j is dated %s, doubtful: %s', (text, date, needsReview) => {
    expect(factsOf(`Corner Shop\n${text}`)).toMatchObject({ category: 'receipt', date, needsReview });
  });

  test.each([
    [
      'invoice',
      'Atelier Lumen SARL\nFacture n° 2024-17\nDate de facture 13/11/2024\nÉchéance 13/12/2024\nTotal HT 100,00\nTotal TTC 120,00',
    ],
    ['contract', 'Mietvertrag\nzwischen den Parteien\n§ 1 Mietsache\nDie Kündigung bedarf der Schriftform'],
    ['id', 'Passport\nSurname SAMPLE\nDate of birth 01 Jan 1990\nP<UTOSAMPLE<<PERSON<<<<<<<<<'],
    ['other', 'Dear neighbour\nThe orchard opens in summer.'],
  ])('finds a document of the kind %s', (category, text) => expect(factsOf(text).category).toBe(category));
});

test('a table is found by its alignment, and prose holds none', () => {
  const text =
    'Prices for the coming year\n\n\n\n\nItem          Count      Price\nGreen apples      3   1.234,50\nPears                     0,80\nPlums           007      12 %';
  const [table, ...others] = findTables(typed(text));
  expect([table, others]).toEqual([
    [
      ['Item', 'Count', 'Price'],
      ['Green apples', '3', '1.234,50'],
      ['Pears', '', '0,80'],
      ['Plums', '007', '12 %'],
    ],
    [],
  ]);
  const values = withNumbers(table).map((row) => row.map((cell: any) => cell.number ?? cell));
  expect(values.slice(1)).toEqual([
    ['Green apples', 3, 1234.5],
    ['Pears', '', 0.8],
    ['Plums', '007', 0.12],
  ]);
  expect(withNumbers([['1,234', '=1+1']])).toEqual([['1,234', '=1+1']]);
  expect(findTables(typed('one two three four five six     one two three four five six\n'.repeat(8)))).toEqual([]);
});

test('a cell over two columns does not join them, and dotted rules are no text', () => {
  const rows = [
    '; Town    Vienna  Paris',
    '; Part      Old Europe',
    '; River   Danube  Seine',
    '; Count   12      34',
    '; Flag    red     blue',
  ];
  const [table] = findTables(typed(rows.join('\n')));
  expect([table[0], table[3]]).toEqual([
    ['Town', 'Vienna', 'Paris'],
    ['Count', '12', '34'],
  ]);
});

test('a card is read, and its text stays text in a vCard', () => {
  const card = readCard(
    typed(
      'Harbour Water Ltd\nSample Person\nSales Manager\nFax 020 7946 0001\nTel +44 20 7946 0000\nsample.person@harbour.example',
    ),
  );
  expect(card).toEqual({
    name: 'Sample Person',
    company: 'Harbour Water Ltd',
    phone: '+44 20 7946 0000',
    email: 'sample.person@harbour.example',
  });
  expect(vCardOf({ ...card, company: 'A; B\nTEL:1' })).toContain('ORG:A\\; B\\nTEL:1\r\n');
});
