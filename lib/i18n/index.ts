import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from './languages';
import commonStrings from './strings/common.json';
import libraryStrings from './strings/library.json';
import viewerStrings from './strings/viewer.json';
import photoStrings from './strings/photo.json';
import readingStrings from './strings/reading.json';
import captureStrings from './strings/capture.json';
import pdfStrings from './strings/pdf.json';
import redactionStrings from './strings/redaction.json';
import exportStrings from './strings/export.json';
import editorStrings from './strings/editor.json';
import signaturesStrings from './strings/signatures.json';
import proStrings from './strings/pro.json';
import searchStrings from './strings/search.json';
import trashStrings from './strings/trash.json';
import pageToolsStrings from './strings/pageTools.json';
import lockStrings from './strings/lock.json';
import settingsStrings from './strings/settings.json';
import filingStrings from './strings/filing.json';
import tablesStrings from './strings/tables.json';
import cardsStrings from './strings/cards.json';
import workflowsStrings from './strings/workflows.json';
import syncStrings from './strings/sync.json';
import backupStrings from './strings/backup.json';
import desktopStrings from './strings/desktop.json';

const areas = {
  common: commonStrings,
  library: libraryStrings,
  viewer: viewerStrings,
  photo: photoStrings,
  reading: readingStrings,
  capture: captureStrings,
  pdf: pdfStrings,
  redaction: redactionStrings,
  export: exportStrings,
  editor: editorStrings,
  signatures: signaturesStrings,
  pro: proStrings,
  search: searchStrings,
  trash: trashStrings,
  pageTools: pageToolsStrings,
  lock: lockStrings,
  settings: settingsStrings,
  filing: filingStrings,
  tables: tablesStrings,
  cards: cardsStrings,
  workflows: workflowsStrings,
  sync: syncStrings,
  backup: backupStrings,
  desktop: desktopStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

const stringsIn = (language: string) =>
  Object.fromEntries(Object.entries<Record<string, object>>(areas).map(([area, strings]) => [area, strings[language]]));

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: stringsIn(language) }])),
  interpolation: { escapeValue: false },
  initAsync: false,
});
