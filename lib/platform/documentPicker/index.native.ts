import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { DocumentPicker, PdfFile } from './types';

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const documentPicker = {
  async pickPdfs() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }): PdfFile => {
      // Not every provider reports a size, so the copy is measured.
      const copy = new File(uri);
      return { name, size: copy.size, read: () => copy.bytes(), release: () => remove(copy) };
    });
  },
  clearLeftovers: () => remove(new Directory(Paths.cache, 'DocumentPicker')),
} satisfies DocumentPicker;
