import { Platform } from 'react-native';
import type { Session } from './types';

export const session: Session = {
  // A phone runs one copy of the app.
  claimLibrary: async () => {},
  // An iPhone's own device backup takes the library along; Android's is switched off.
  keepStorage: async () => Platform.OS === 'ios',
};
