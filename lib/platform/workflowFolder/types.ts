import type { ExportedFile } from '../share/types';

/** The folders that workflows save into, each remembered under a key for as long as the system allows. */
export interface WorkflowFolder {
  /** False if the user cancels. */
  choose(key: string): Promise<boolean>;
  /** Never overwrites. False if the folder must be chosen first. */
  save(key: string, file: ExportedFile): Promise<boolean>;
}
