import type { ExportedFile } from '@/lib/platform/share/types';

export type ExportStep = 'reading' | 'pages' | 'writing' | 'checking';

export interface ExportOptions {
  password?: string;
  onProgress?(step: ExportStep, fraction: number): void;
  signal?: AbortSignal;
}

/** What the user should know before the files leave. */
export interface ExportNotes {
  /** `checked`: the file's text was extracted again and holds nothing hidden. `blackedOut`: the format has no text. */
  redaction?: 'checked' | 'blackedOut';
  /** Redacted text that can still be read somewhere else in the document. */
  stillVisible?: string[];
  /** The title could give redacted text away, so the files are not named after it. */
  titleWithheld?: boolean;
  /** An imported PDF could not be rewritten as it is, so its pages went out as pictures with their text. */
  madeOfPictures?: boolean;
  /** How many pages cannot be searched, because they have not been recognised. */
  unreadPages?: number;
}

export interface ExportResult {
  files: ExportedFile[];
  notes: ExportNotes;
}
