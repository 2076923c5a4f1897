import { execSync } from 'node:child_process';

/** Playwright's launch options for the Chromium on PATH, or the one that CHROMIUM names. */
export const chromiumOptions = (args: string[] = []) => ({
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  args,
});
