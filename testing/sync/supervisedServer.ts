import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { findFreePort } from './testServer';

/** Starts a server that a test can interrupt. `runCommand` takes the commands of supervisor.ts, one at a time. */
export async function startSupervisedServer() {
  const port = await findFreePort();
  const supervisor = fork('test/faults/outages/supervisor.ts', [String(port)], {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });
  await once(supervisor, 'message');

  return {
    apiUrl: `http://127.0.0.1:${port}`,
    async runCommand(name, argument = undefined) {
      supervisor.send({ name, argument });
      const [{ result }] = await once(supervisor, 'message');
      return result;
    },
    async stop() {
      supervisor.disconnect();
      await once(supervisor, 'exit');
    },
  };
}
