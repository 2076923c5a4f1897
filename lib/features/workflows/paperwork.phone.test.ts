import { readFileSync } from 'node:fs';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { incoming } from '@/lib/platform/incoming';
import { workflowFolder } from '@/lib/platform/workflowFolder';
import { fixtures, startEngine } from '@/test/phone/app';
import { pdfText } from '@/test/poppler';
import { addToContacts, readCardOf } from '../cards/cards';
import { shareFiles } from '../export/deliver';
import { importIncoming } from '../incoming/importIncoming';
import { readDocument } from '../library/documents';
import { importPdf } from '../pdf/importPdf';
import { entitlements } from '../pro/localStore';
import { whenRead } from '../reading/ocrState';
import { startReading } from '../reading/queue';
import { exportReceipts } from '../receipts/receiptsCsv';
import { openLibrary } from '../storage/openLibrary';
import { runWorkflow } from './runWorkflow';

const { ExpoContactsNext, ExpoMailComposer, ExpoSharing } = (globalThis as any).expo.modules;
const RECEIPT = [
  'Corner Bakery',
  '14 March 2026',
  'Bread 3.20',
  'Cake 9.30',
  'Total EUR 12.50',
  'Cash 20.00',
  'Change 7.50',
];

const pdfOf = async (lines: string[]) => new Uint8Array(readFileSync(await fixtures.pdfOf([lines])));
const workflowOf = (...steps: any[]) => ({ id: 'one', name: 'File it', createdAt: 0, steps });
const RENAME = { type: 'rename', params: { pattern: '{vendor} {date}' } };
const EMAIL = { type: 'email', params: { to: 'books@example.com' } };

async function imported(lines: string[]) {
  const id = await importPdf(await pdfOf(lines), '');
  await whenRead(id);
  return id;
}

beforeAll(async () => {
  await openLibrary();
  await startEngine();
  await entitlements.purchase('lifetime');
  startReading();
});

test('a receipt is filed, and its CSV goes to the share sheet in a copy that is cleared later', async () => {
  const csv = await exportReceipts([await imported(RECEIPT)]);
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await shareFiles([csv]);
  const [tenMinutesOn] = timers.mock.lastCall!;
  clearTimeout(timers.mock.results.at(-1)!.value);
  const [address, { mimeType }] = ExpoSharing.shareAsync.mock.lastCall;
  expect(mimeType).toBe('text/csv');
  expect(await new File(address).text()).toContain(
    'vendor,date,total,currency,tax\r\nCorner Bakery,2026-03-14,12.50,EUR,',
  );
  tenMinutesOn();
  expect(new File(address).exists).toBe(false);
});

test('a card goes to the system’s contact form', async () => {
  const id = await imported(['Alex Example', 'Example Joinery Ltd', '+44 20 7946 0321', 'alex@example.com']);
  await addToContacts(await readCardOf(id));
  expect(ExpoContactsNext.Contact.presentCreateForm).toHaveBeenCalledWith({
    givenName: 'Alex',
    familyName: 'Example',
    company: 'Example Joinery Ltd',
    phones: [{ label: 'work', number: '+44 20 7946 0321' }],
    emails: [{ label: 'work', address: 'alex@example.com' }],
  });
});

test('a workflow renames, saves beside an earlier file and attaches the PDF', async () => {
  const folder = new Directory(Paths.document, 'books');
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  await workflowFolder.choose('books');
  const id = await imported(RECEIPT);
  const workflow = workflowOf(RENAME, { type: 'save', params: { folderKey: 'books' } }, EMAIL);
  for (let i = 0; i < 2; i++) await runWorkflow(workflow, id);

  const names = new Set(folder.list().map(({ name }) => name));
  expect([...names]).toEqual(['Corner Bakery 2026-03-14.pdf', 'Corner Bakery 2026-03-14 (2).pdf']);
  const [{ recipients, attachments }] = ExpoMailComposer.composeAsync.mock.lastCall;
  expect(recipients).toEqual(['books@example.com']);
  expect(pdfText(await new File(attachments[0]).bytes())).toContain('Total EUR 12.50');
});

test('without a mail account the step is named, and those before it stay done', async () => {
  ExpoMailComposer.isAvailableAsync.mockResolvedValueOnce(false);
  const id = await imported(RECEIPT);
  await expect(runWorkflow(workflowOf(RENAME, EMAIL), id)).rejects.toMatchObject({
    code: 'workflows.stepFailed',
    details: { number: 2 },
  });
  expect((await readDocument(id))?.title).toBe('Corner Bakery 2026-03-14');
});

test('a PDF that another app sends before the library is open is imported, and its copy removed', async () => {
  const inbox = new Directory(Paths.document, 'Inbox');
  inbox.create();
  const sent = new File(inbox, 'Lease 2026.pdf');
  sent.write(await pdfOf(['Terms of the lease']));
  ExpoSharing.getResolvedSharedPayloadsAsync.mockResolvedValueOnce([{ contentUri: sent.uri, originalName: sent.name }]);
  const path = Platform.OS === 'ios' ? sent.uri : 'offlinescanner://expo-sharing';
  expect(redirectSystemPath({ path, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: '/settings', initial: false })).toBe('/settings');

  const files = await new Promise<any>((onFiles) => incoming.listen({ onFiles, onHover() {} }));
  const { documentIds } = await importIncoming(files);
  await whenRead(documentIds[0]);
  expect([(await readDocument(documentIds[0]))?.title, sent.exists]).toEqual(['Lease 2026', false]);
});
