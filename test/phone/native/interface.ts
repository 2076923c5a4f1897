// The native views and modules behind gestures, animation, the keyboard and safe areas.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// startEngine() opens Chromium in the web view's place.
jest.mock('@/lib/platform/engine/bridge/EnginePage', () => () => null);

(globalThis as any).expo.uuidv4 = () => require('node:crypto').randomUUID();
