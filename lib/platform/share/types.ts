import type { Bytes } from '@/lib/model/bytes';

export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Bytes;
}
