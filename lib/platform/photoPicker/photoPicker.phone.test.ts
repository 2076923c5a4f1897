import { File } from 'expo-file-system';
import { photoPicker } from '.';

const { nativeCamera, expo } = globalThis as any;
const launch: jest.Mock = expo.modules.ExponentImagePicker.launchImageLibraryAsync;
const isThere = (uri: string) => new File(uri).exists;

function picked(fileName: string, width: number, height: number) {
  const uri = nativeCamera.cached('ImagePicker', fileName, Buffer.from('as picked'));
  nativeCamera.decodedSizes.set(uri, { width, height });
  return { uri, fileName, width, height };
}

test('photos come in the order picked, shrunk or converted only where needed, and leave no copies', async () => {
  const assets = [
    picked('b.JPG', 3024, 4032),
    picked('a.heic', 3024, 4032),
    picked('huge.jpg', 6048, 8064),
    picked('damaged.heic', -1, -1),
  ];
  launch.mockResolvedValue({ canceled: false, assets });
  const photos = await photoPicker.pick({ several: true });
  expect(launch).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true, quality: 1 }),
  );

  const read = [];
  for (const photo of photos) {
    read.push(`${photo.name}: ${Buffer.from(await photo.read())}`);
    photo.release?.();
  }
  expect(read).toEqual([
    'b.JPG: as picked',
    'a.heic: jpeg 3024x4032',
    'huge.jpg: jpeg 3122x4163',
    'damaged.heic: as picked',
  ]);
  const converted = assets[0].uri.replace('ImagePicker/b.JPG', 'ImageManipulator/out.jpg');
  expect([...assets.map(({ uri }) => uri), converted].filter(isThere)).toEqual([]);
  expect(nativeCamera.unreleasedImages).toBe(0);
});

test('a cancelled picker gives nothing', async () => {
  launch.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pick({ several: false })).toEqual([]);
});

test('copies that a crash left behind are cleared', () => {
  const left = ['Camera', 'ImagePicker', 'ImageManipulator'].map((folder) =>
    nativeCamera.cached(folder, 'left.jpg', [1]),
  );
  expect(left.filter(isThere)).toHaveLength(3);
  photoPicker.clearLeftovers();
  expect(left.filter(isThere)).toEqual([]);
});
