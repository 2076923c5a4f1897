// react-native-cloud-storage's native module, as its Swift source behaves, over a map of paths.
const container = { available: true, files: new Map<string, Uint8Array>(), requested: [] as string[] };
(globalThis as any).iCloud = container;

jest.mock('../../../node_modules/react-native-cloud-storage/src/specs/NativeCloudStorageCloudKitIOS', () => {
  const { File } = require('expo-file-system');
  const { files, requested } = (globalThis as any).iCloud;
  const fail = (code: string) => Promise.reject(Object.assign(new Error(code), { code }));
  const local = (path: string) => new File(`file://${path}`);
  return {
    __esModule: true,
    default: {
      isCloudAvailable: async () => (globalThis as any).iCloud.available,
      createDirectory: async () => {},
      fileExists: async (path: string) => files.has(path),
      listFiles: async (folder: string) => [...files.keys()].map((path) => path.slice(folder.length + 1)),
      triggerSync: async (path: string) => void requested.push(path),
      deleteFile: async (path: string) => files.delete(path) || fail('ERR_DELETE_ERROR'),
      uploadFile: async (path: string, from: string) => void files.set(path, await local(from).bytes()),
      async downloadFile(path: string, to: string) {
        if (!files.has(path)) return fail('ERR_FILE_NOT_FOUND');
        return local(to).exists ? fail('ERR_FILE_EXISTS') : local(to).write(files.get(path));
      },
    },
  };
});
