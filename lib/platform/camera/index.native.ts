import { Linking } from 'react-native';
import { PhonePreview } from './PhonePreview';
import type { CameraHost } from './types';

export const cameraHost: CameraHost = { Preview: PhonePreview, openSettings: () => Linking.openSettings() };
