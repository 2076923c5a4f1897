import type { Language } from '@/lib/i18n/languages';
import type { Outcome } from '@/lib/model/outcome';
import type { Phrase, Strip } from '@/lib/model/recognition';

export const TESSERACT_CODES: Record<Language, string> = {
  en: 'eng',
  de: 'deu',
  es: 'spa',
  fr: 'fra',
  nl: 'nld',
  'pt-BR': 'por',
};

/** Builds of Tesseract, by the instructions that they need. */
export const CORES = { relaxedSimd: 'tesseract-core-relaxedsimd-lstm', simd: 'tesseract-core-simd-lstm' };

export interface LineReader {
  load(language: Language): Promise<Outcome<unknown>>;
  read(strip: Strip, language: Language): Promise<Outcome<Phrase>>;
}
