import { requireNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../ids';
import { phrasesOf, type SystemResult } from './systemResult';
import type { Recogniser } from './types';

// expo-mlkit-ocr's own wrapper would drop the languages.
const system = requireNativeModule<{ recognizeText(uri: string, languages: string[]): Promise<SystemResult> }>(
  'ExpoMlkitOcr',
);

let folder: Directory | undefined;

/** The system reads only from files. The first use clears away any picture that a crash left there. */
function pictureFolder() {
  if (!folder) {
    folder = new Directory(Paths.cache, 'recogniser');
    if (folder.exists) folder.delete();
  }
  folder.create({ idempotent: true });
  return folder;
}

export const recogniser: Recogniser = {
  async read(page, languages) {
    const sheet = await page.sheet();
    const file = new File(pictureFolder(), `${newId()}.jpg`);
    try {
      file.write(sheet.jpeg);
      return phrasesOf(await system.recognizeText(file.uri, languages), sheet);
    } finally {
      if (file.exists) file.delete();
    }
  },
  warm: () => void pictureFolder(),
};
