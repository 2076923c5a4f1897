// Draws the PNG icons from assets/icon.svg: npx tsx scripts/drawIcons.ts
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium';

const ROUNDED = 'svg { border-radius: 24% }';
// Android crops an adaptive icon to its middle two thirds.
const ADAPTIVE = '#ground { display: none } #mark { scale: 0.72; transform-origin: center }';

const ICONS: [path: string, size: number, css: string][] = [
  ['assets/icon.png', 1024, ''],
  ['assets/adaptive-icon.png', 1024, ADAPTIVE],
  ['assets/logo.png', 256, ROUNDED],
  ['web/icon-512.png', 512, ROUNDED],
];

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  for (const [path, size, css] of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>${readFileSync('assets/icon.svg')}`,
    );
    await page.screenshot({ path, omitBackground: css !== '' });
  }
  await browser.close();
}

void main();
