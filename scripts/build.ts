import { execSync } from 'node:child_process';
import { buildEngine, WEB_PUBLIC } from './buildEngine';

async function main() {
  await buildEngine();
  if (process.argv.includes('--engine')) return;
  execSync('expo export --platform web', {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_FOLDER: WEB_PUBLIC },
  });
}

void main();
