// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force';
import '@formatjs/intl-pluralrules/locale-data/de';
import '@formatjs/intl-pluralrules/locale-data/en';
import '@formatjs/intl-pluralrules/locale-data/es';
import '@formatjs/intl-pluralrules/locale-data/fr';
import '@formatjs/intl-pluralrules/locale-data/nl';
import '@formatjs/intl-pluralrules/locale-data/pt';
import { getLocales } from 'expo-localization';
import type { DeviceLocales } from './types';

export const deviceLocales = ((): readonly string[] =>
  getLocales().map((locale) => locale.languageTag)) satisfies DeviceLocales;
