import { i18n } from '@/lib/i18n';
import { pickLanguage, type Language } from '@/lib/i18n/languages';
import { Problem } from '@/lib/model/problem';
import { deviceLocales } from '@/lib/platform/locale';
import { languageSetting, ocrLanguagesSetting } from './settings';

const deviceLanguage = () => pickLanguage(deviceLocales());

const defaultOcrLanguages = (): Language[] => [...new Set([deviceLanguage(), 'en' as const])];

export const ocrLanguages = () => ocrLanguagesSetting.get() ?? defaultOcrLanguages();
export const useOcrLanguages = () => ocrLanguagesSetting.useValue() ?? defaultOcrLanguages();

export async function toggleOcrLanguage(language: Language) {
  const now = ocrLanguages();
  const next = now.includes(language) ? now.filter((other) => other !== language) : [...now, language];
  if (next.length === 0) throw new Problem('settings.lastLanguage');
  await ocrLanguagesSetting.set(next);
}

export function followLanguageSetting() {
  const apply = () => void i18n.changeLanguage(languageSetting.get() ?? deviceLanguage());
  apply();
  languageSetting.onChange(apply);
}
