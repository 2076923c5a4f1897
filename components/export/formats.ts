import { exportJpegs } from '@/lib/features/export/exportJpegs';
import { exportPdf } from '@/lib/features/export/exportPdf';
import type { ExportOptions, ExportResult, ExportStep } from '@/lib/features/export/types';
import { exportTables } from '@/lib/features/tables/exportTables';
import type { IconName } from '../Icon';
import type { Accent } from '../theme';

export interface Format {
  /** Its strings are under `export.formats`. */
  id: 'pdf' | 'jpeg' | 'docx' | 'xlsx';
  icon: IconName;
  accent: Accent;
  steps: ExportStep[];
  canBeProtected?: boolean;
  /** Shows the badge. The feature itself asks for Pro. */
  needsPro?: boolean;
  make(documentId: string, options: ExportOptions): Promise<ExportResult>;
}

const tableFormat = (id: 'docx' | 'xlsx', icon: IconName, accent: Accent): Format => ({
  id,
  icon,
  accent,
  steps: ['reading', 'writing'],
  needsPro: true,
  make: (documentId, options) => exportTables(id, documentId, options),
});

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
  tableFormat('docx', 'file-word-outline', 'blue'),
  tableFormat('xlsx', 'file-excel-outline', 'green'),
];
