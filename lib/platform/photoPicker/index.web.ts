import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import type { PhotoFile, PhotoPicker } from './types';

const bytesOf = async (source: Blob | Response) => new Uint8Array(await source.arrayBuffer());

export const photoPicker: PhotoPicker = {
  // In a browser expo-image-picker refuses the whole choice for one file of unknown type, as HEIC often is.
  async pick({ several }) {
    const { assets } = await getDocumentAsync({
      type: ['image/*', '.heic', '.heif'],
      multiple: several,
      base64: false,
    });
    return (assets ?? []).map(({ name, file, uri }): PhotoFile => ({
      name,
      read: () => bytesOf(file!),
      release: () => URL.revokeObjectURL(uri),
    }));
  },
  bundled: async (asset) => bytesOf(await fetch(Asset.fromModule(asset).uri)),
  clearLeftovers() {},
};
