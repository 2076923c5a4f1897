import { mkdtempSync, readdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { WEB_PUBLIC } from './buildEngine';
import { bundle } from './bundle';
import { chromiumOptions } from './chromium';
import { serve } from './serve';

/**
 * Runs the app's own features in Chromium without its screens, on an empty library. What `entry` exports becomes the
 * page's global `harness`. The engine must be built.
 */
export async function openHarness(entry: string) {
  const folder = mkdtempSync(join(tmpdir(), 'harness-'));
  for (const name of readdirSync(WEB_PUBLIC)) symlinkSync(resolve(WEB_PUBLIC, name), join(folder, name));
  writeFileSync(
    join(folder, 'harness.html'),
    '<!doctype html><meta charset="utf-8"><link rel="icon" href="data:,"><script src="harness.js"></script>',
  );
  await bundle(entry, join(folder, 'harness.js'), { globalName: 'harness', minify: false });
  const server = await serve(folder, 0);
  // A profile on disk, as people have: a private window keeps its files in memory, at other speeds.
  const browser = await chromium.launchPersistentContext('', chromiumOptions());
  const page = await browser.newPage();
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => console.error(message.text()));
  await page.goto(`${server.url}/harness.html`);
  return {
    page,
    async close() {
      await browser.close();
      server.close();
      rmSync(folder, { recursive: true });
    },
  };
}
