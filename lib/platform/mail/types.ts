import type { ExportedFile } from '../share/types';

/** Opens a draft with the file attached and named in the subject. The user sends it. */
export type ComposeMail = (to: string, attachment: ExportedFile) => Promise<void>;

export const subjectOf = ({ name }: ExportedFile) => name.replace(/\.\w+$/, '');
