// The native modules of expo-contacts, expo-mail-composer and expo-sharing.
const handOverModules = {
  ExpoContactsNext: {
    Contact: class {
      static presentCreateForm = jest.fn(async () => true);
      // jest-expo leaves a class as it is only if it has a method.
      getDetails() {}
    },
  },
  ExpoMailComposer: {
    isAvailableAsync: jest.fn(async () => true),
    composeAsync: jest.fn(async () => ({ status: 'sent' })),
  },
  ExpoSharing: {
    shareAsync: jest.fn(async () => {}),
    getResolvedSharedPayloadsAsync: jest.fn(async () => []),
    clearSharedPayloads: jest.fn(),
  },
};

Object.assign((globalThis as any).expo.modules, handOverModules);
