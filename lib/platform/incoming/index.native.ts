import { File } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync } from 'expo-sharing';
import type { Incoming, IncomingFile, IncomingListener } from './types';

/** iOS hands over a copy in the app's Inbox; Android lends the other app's own file. */
const OPENED_FILE = /^(content:|file:.*\/Inbox\/[^/]+$)/;
/** Android's share sheet opens the app at this address. */
const SHARED_FILES = /^[\w.+-]+:\/\/expo-sharing/;

/** The app may be opened with a file long before it can import one. */
const waiting: (() => Promise<IncomingFile[]>)[] = [];
let listener: IncomingListener | null = null;

function pdfAt(address: string, name?: string | null): IncomingFile {
  const file = new File(address);
  return {
    name: name ?? decodeURIComponent(address).split(/[/:]/).at(-1)!,
    size: file.size,
    isPdf: true,
    read: () => file.bytes(),
    release: () => void (address.startsWith('file:') && file.exists && file.delete()),
  };
}

async function sharedPdfs() {
  const payloads = await getResolvedSharedPayloadsAsync().finally(clearSharedPayloads);
  return payloads.flatMap(({ contentUri, originalName }) => (contentUri ? [pdfAt(contentUri, originalName)] : []));
}

function deliver() {
  if (listener) waiting.splice(0).forEach((files) => listener?.onFiles(files()));
}

export const incoming = {
  listen(next) {
    listener = next;
    deliver();
    return () => void (listener = null);
  },
  claim(address) {
    if (OPENED_FILE.test(address)) waiting.push(async () => [pdfAt(address)]);
    else if (SHARED_FILES.test(address)) waiting.push(sharedPdfs);
    else return false;
    deliver();
    return true;
  },
} satisfies Incoming;
