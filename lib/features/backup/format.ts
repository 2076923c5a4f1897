import { configure } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { z } from 'zod';
import { idSchema, rowSchema, sourceNameSchema } from '../sync/rows';

// Photos and PDFs are compressed already, so entries are only stored, which needs neither workers nor WebAssembly.
configure({ useWebWorkers: false, chunkSize: 256 * 1024 });

export const BACKUP_FORMAT = 1;
export const MANIFEST = 'backup.json';

export const recordsPath = (scope: string) => `records/${scope}.json`;
export const sourcePath = (name: string) => `sources/${name}`;

export const manifestSchema = z.object({
  format: z.number(),
  createdAt: z.number(),
  scopes: z.array(idSchema),
  sources: z.array(sourceNameSchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const recordsSchema = z.array(rowSchema);

/** Checksums are worked out on the interface's thread, so each chunk waits for a turn of the event loop. */
export const yielding = { onprogress: () => new Promise<void>((resolve) => setTimeout(resolve)) };
