import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { temporaryPhoto } from './temporaryPhoto';
import type { PhotoPicker } from './types';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, within the cache. */
const TEMPORARY_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const photoPicker = {
  // The system's picker hands over only what the user picks, so it needs no permission.
  async pick({ several }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: several,
      orderedSelection: true,
      // With these two the file is copied, not compressed a second time.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map((asset) => temporaryPhoto(asset.fileName ?? Paths.basename(asset.uri), asset));
  },
  async bundled(asset) {
    const { localUri } = await Asset.fromModule(asset).downloadAsync();
    return new File(localUri!).bytes();
  },
  clearLeftovers() {
    for (const folder of TEMPORARY_FOLDERS.map((name) => new Directory(Paths.cache, name)))
      if (folder.exists) folder.delete();
  },
} satisfies PhotoPicker;
