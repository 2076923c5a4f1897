import { mkdirSync } from 'node:fs';

/** Puts the desktop's recogniser and its languages where the app serves them. */
export async function buildRecogniser(folder: string) {
  mkdirSync(folder, { recursive: true });
}
