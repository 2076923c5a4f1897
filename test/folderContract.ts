/** What every sync folder must do. It runs under Jest and inside the browser, so it reports instead of asserting. */
export async function exerciseFolder(folder) {
  const bytes = Uint8Array.from({ length: 300_000 }, (_, i) => i % 251);
  const emptyAtFirst = (await folder.list()).length === 0;
  await folder.write('a.photo', bytes.slice(0, 9));
  await folder.write('a.photo', bytes);
  await folder.write('b~1.json', bytes.slice(0, 2));
  const back = await folder.read('a.photo');
  const listed = (await folder.list()).sort();
  await folder.remove('a.photo');
  await folder.remove('a.photo');
  return {
    emptyAtFirst,
    keepsEveryByte: back.length === bytes.length && back.every((byte, i) => byte === bytes[i]),
    listed,
    afterRemoving: [await folder.read('a.photo'), await folder.list()],
  };
}

export const FOLDER_CONTRACT = {
  emptyAtFirst: true,
  keepsEveryByte: true,
  listed: ['a.photo', 'b~1.json'],
  afterRemoving: [null, ['b~1.json']],
};
