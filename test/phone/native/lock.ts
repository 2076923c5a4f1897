// The native modules of expo-local-authentication and expo-screen-capture.
const lockModules = {
  ExpoLocalAuthentication: {
    getEnrolledLevelAsync: jest.fn(async () => 3),
    authenticateAsync: jest.fn(async () => ({ success: true })),
  },
  ExpoScreenCapture: {
    preventScreenCapture: jest.fn(),
    allowScreenCapture: jest.fn(),
    enableAppSwitcherProtection: jest.fn(),
    disableAppSwitcherProtection: jest.fn(),
  },
};

Object.assign((globalThis as any).expo.modules, lockModules);
