import type { Language } from '@/lib/i18n/languages';
import type { Filter } from '@/lib/model/page';
import { definePreference } from '../storage/preferences';

export const THEMES = ['system', 'light', 'dark'] as const;

export const themeSetting = definePreference<(typeof THEMES)[number]>('theme', 'system');
export const defaultFilterSetting = definePreference<Filter>('defaultFilter', 'colour');
/** Null follows the device. */
export const languageSetting = definePreference<Language | null>('language', null);
/** Null is the device's language and English. */
export const ocrLanguagesSetting = definePreference<Language[] | null>('ocrLanguages', null);
