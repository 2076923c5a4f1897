import { execSync } from 'node:child_process';
import { buildEngine, WEB_PUBLIC } from './buildEngine';
import { buildServiceWorker } from './buildServiceWorker';
import { bundle } from './bundle';

async function main() {
  await buildEngine();
  if (process.argv.includes('--engine')) return;
  execSync('expo export --platform web', {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_FOLDER: WEB_PUBLIC },
  });
  await buildServiceWorker('dist');
  const forNode = { platform: 'node', format: 'cjs', target: 'node20', banner: { js: '#!/usr/bin/env node' } } as const;
  await bundle('scripts/start.ts', 'generated/start.cjs', forNode);
}

void main();
