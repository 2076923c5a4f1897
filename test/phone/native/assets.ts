// expo-asset's native module copies a bundled file into the cache.
jest.mock('expo-asset', () => {
  const { readFileSync } = require('node:fs');
  const { File, Paths } = require('expo-file-system');
  const downloadAsync = async (address: string) => {
    const file = new File(Paths.cache, address.split('/').at(-1));
    file.write(new Uint8Array(readFileSync(decodeURI(address.replace('file://', '')))));
    return { localUri: file.uri };
  };
  const actual = jest.requireActual('expo-asset');
  const fromModule = actual.Asset.fromModule;
  actual.Asset.fromModule = (id: any) =>
    typeof id === 'string' ? { downloadAsync: () => downloadAsync(id) } : fromModule(id);
  return actual;
});
