import { getDocumentAsync } from 'expo-document-picker';
import { download } from '../share/download';
import { ZIP_TYPE, type Archives } from './types';

export const archives = {
  async create(name) {
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
    // The browser keeps a large blob on disk.
    const blob = new Response(readable, { headers: { 'Content-Type': ZIP_TYPE } }).blob();
    return { writable, finish: async () => download(await blob, name), abandon: () => void blob.catch(() => {}) };
  },
  async pick() {
    const { assets } = await getDocumentAsync({ type: [ZIP_TYPE, '.zip'], base64: false });
    if (!assets) return null;
    const [{ file, uri }] = assets;
    return {
      size: file!.size,
      read: async (offset, length) => new Uint8Array(await file!.slice(offset, offset + length).arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },
} satisfies Archives;
