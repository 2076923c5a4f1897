import { BrowserPreview } from './BrowserPreview';
import type { CameraHost } from './types';

export const cameraHost: CameraHost = { Preview: BrowserPreview, openSettings: null };
