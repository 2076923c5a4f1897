import { i18n } from '@/lib/i18n';
import { pickLanguage, type Language } from '@/lib/i18n/languages';
import { deviceLocales } from '@/lib/platform/locale';
import { languageSetting, ocrLanguagesSetting } from './settings';

const deviceLanguage = () => pickLanguage(deviceLocales());

export const ocrLanguages = (): Language[] =>
  ocrLanguagesSetting.get() ?? [...new Set([deviceLanguage(), 'en' as const])];

export function followLanguageSetting() {
  const apply = () => void i18n.changeLanguage(languageSetting.get() ?? deviceLanguage());
  apply();
  languageSetting.onChange(apply);
}
