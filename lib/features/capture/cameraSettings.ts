import { definePreference } from '../storage/preferences';

export const autoShutterSetting = definePreference('autoShutter', true);
/** Null is the browser's own choice. */
export const cameraSetting = definePreference<string | null>('camera', null);
