import type { DeviceLocales } from './types';

export const deviceLocales = (() => navigator.languages) satisfies DeviceLocales;
