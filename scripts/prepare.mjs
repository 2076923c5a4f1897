// npm runs this after installing in a checkout, before packing, and when installing from a git URL.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const inOwnFolder = realpathSync(process.env.INIT_CWD ?? '.') === realpathSync('.');
// A global install passes its flag on to the install that npm runs in its clone, which then leaves the clone empty.
const run = (script) =>
  execSync(script, {
    stdio: ['ignore', 2, 2],
    env: { ...process.env, npm_config_global: 'false', INIT_CWD: process.cwd() },
  });

if (!inOwnFolder || process.env.npm_command === 'pack') run('node scripts/install.mjs && npm run -s build');
else if (process.env.npm_config_global !== 'true') run('patch-package');
