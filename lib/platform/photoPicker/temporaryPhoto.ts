import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Size } from '@/lib/model/geometry';
import type { PhotoFile } from './types';

/** Older iPhones cap a canvas at 4096 × 4096. A 12 MP photo passes untouched. */
const MOST_PIXELS = 13_000_000;
const READ_BY_EVERY_WEB_VIEW = /\.(jpe?g|png|webp)$/i;

function remove(uri: string) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The system's decoder also applies the EXIF turn. */
async function convertedToJpeg(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The camera and the picker do not agree on whether a size is given before the turn, so the decoded one counts.
    image = await context.renderAsync();
    const { width, height } = image;
    if (width * height > MOST_PIXELS) {
      image.release();
      image = await context.resize({ width: Math.floor(Math.sqrt((MOST_PIXELS * width) / height)) }).renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })).uri;
  } finally {
    image?.release();
    context.release();
  }
}

/** A file that the phone's camera or picker left in the cache. It is read in a form and size that the engine can take. */
export function temporaryPhoto(name: string, { uri, width, height }: Size & { uri: string }): PhotoFile {
  const copies = [uri];
  return {
    name,
    async read() {
      // A file that the system could not measure is damaged: the engine gets it as it is, and names the cause.
      const isImage = width > 0 && height > 0;
      if (isImage && (width * height > MOST_PIXELS || !READ_BY_EVERY_WEB_VIEW.test(uri)))
        copies.unshift(await convertedToJpeg(uri));
      return new File(copies[0]).bytes();
    },
    release: () => copies.forEach(remove),
  };
}
