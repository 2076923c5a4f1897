import { exportJpegs } from '@/lib/features/export/exportJpegs';
import { exportPdf } from '@/lib/features/export/exportPdf';
import type { ExportOptions, ExportResult, ExportStep } from '@/lib/features/export/types';
import type { Document } from '@/lib/model/document';
import type { IconName } from '../Icon';
import type { Accent } from '../theme';

export interface Format {
  /** Its strings are under `export.formats`. */
  id: 'pdf' | 'jpeg';
  icon: IconName;
  accent: Accent;
  steps: ExportStep[];
  canBeProtected?: boolean;
  /** Shows the badge. The feature itself asks for Pro. */
  needsPro?: boolean;
  suits?(document: Document): boolean;
  make(documentId: string, options: ExportOptions): Promise<ExportResult>;
}

export const FORMATS: Format[] = [
  {
    id: 'pdf',
    icon: 'file-pdf-box',
    accent: 'red',
    steps: ['reading', 'pages', 'writing', 'checking'],
    canBeProtected: true,
    make: (documentId, options) =>
      exportPdf(documentId, options).then(({ notes, ...file }) => ({ files: [file], notes })),
  },
  { id: 'jpeg', icon: 'image-multiple-outline', accent: 'green', steps: ['reading', 'pages'], make: exportJpegs },
];
