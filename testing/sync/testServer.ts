import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createApiClient, readBody } from '@data/api/client';

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts the development server on a free port, with an empty database that it drops on exit. */
export async function startTestServer() {
  const port = await findFreePort();
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', '--temporary', '--skip-demo-data'], {
    cwd: path.join(__dirname, '../../server'),
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const output = createInterface(serverProcess.stdout);
  const device = {
    config: { apiUrl: `http://127.0.0.1:${port}` },
    network: { sendRequest: request => fetch(request) },
  };

  async function waitForOutput(pattern) {
    for await (const [line] of on(output, 'line', { close: ['close'] })) {
      if (pattern.test(line)) {
        return line.match(pattern);
      }
    }
    throw new Error(`the server exited before it printed ${pattern}`);
  }

  async function createUser(handle) {
    const email = `${handle}@example.com`;
    const anonymousApi = createApiClient(device);
    const [[, code]] = await Promise.all([
      waitForOutput(new RegExp(`^Mail to ${email}: (\\d{6})`)),
      anonymousApi.POST('/auth/start', { body: { email } }),
    ]);
    const { token, userId } = await readBody(anonymousApi.POST('/auth/verify', { body: { email, code } }));
    const api = createApiClient(device, { token, onTokenRejected: jest.fn() });
    await api.PATCH('/me', { body: { handle, displayName: handle } });
    return { token, api, summary: { id: userId, handle, displayName: handle, avatarUrl: null } };
  }

  async function stop() {
    serverProcess.kill();
    await once(serverProcess, 'exit');
  }

  await waitForOutput(/^API: /);
  return { apiUrl: device.config.apiUrl, createUser, stop };
}
