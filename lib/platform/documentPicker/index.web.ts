import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker, PdfFile } from './types';

export const documentPicker = {
  async pickPdfs() {
    const { assets } = await getDocumentAsync({ type: ['application/pdf', '.pdf'], multiple: true, base64: false });
    return (assets ?? []).map(({ name, file, uri }): PdfFile => ({
      name,
      size: file!.size,
      read: async () => new Uint8Array(await file!.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    }));
  },
  clearLeftovers() {},
} satisfies DocumentPicker;
