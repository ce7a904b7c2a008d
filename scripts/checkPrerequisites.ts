/** Runs before `npm run dev` and `npm test`, so that a missing prerequisite gives one message. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run `npm ci --prefix server` first.");
  process.exit(1);
}

const { status } = spawnSync('npm run --silent predev --prefix server', { shell: true, stdio: 'inherit' });
process.exit(status ?? 1);
