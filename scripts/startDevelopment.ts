import { existsSync } from 'node:fs';
import { concurrently } from 'concurrently';

// The preview proxies to the server's PORT.
if (existsSync('server/.env')) {
  process.loadEnvFile('server/.env');
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server', prefixColor: 'green' },
    { name: 'metro', command: 'npm run --silent start', prefixColor: 'blue' },
    { name: 'preview', command: 'npm run --silent preview', prefixColor: 'magenta' },
  ],
  { killOthersOn: 'failure' },
);
await result.catch(() => process.exit(1));
