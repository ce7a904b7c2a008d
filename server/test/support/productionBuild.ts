import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { after } from 'node:test';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');
const LOG_ENTRY_TIMEOUT_MS = 60_000;

export const PRODUCTION_SETTINGS = {
  PUBLIC_URL: 'https://api.runback.test',
  SMTP_URL: 'smtp://smtp.runback.test',
  MAIL_FROM: 'Runback <no-reply@runback.test>',
  URL_SIGNING_SECRET: 'test-url-signing-secret-of-40-characters',
};

function startProcess(scriptPath, environment) {
  const child = spawn(process.execPath, [scriptPath], { env: environment });
  const logLines = [];
  const logReader = createInterface(child.stdout).on('line', line => logLines.push(line));
  const exited = Promise.all([once(child, 'close'), text(child.stderr)]);
  const listLogEntries = () => logLines.map(line => JSON.parse(line));

  return {
    logLines,
    listLogEntries,
    sendSignal: signal => child.kill(signal),

    async waitForLogEntry(isMatch) {
      const signal = AbortSignal.timeout(LOG_ENTRY_TIMEOUT_MS);
      while (!listLogEntries().some(isMatch)) {
        await once(logReader, 'line', { signal });
      }
      return listLogEntries().find(isMatch);
    },

    async waitForExit() {
      const [[exitCode], errorOutput] = await exited;
      return { exitCode, errorOutput };
    },
  };
}

/** Builds into a temporary directory, where neither server/.env nor another test file's build applies. */
export async function createProductionBuild() {
  const directory = await mkdtemp(path.join(tmpdir(), 'runback-build-'));
  after(() => rm(directory, { recursive: true }));

  const outputDirectory = path.join(directory, 'dist');
  await promisify(execFile)('npm', ['run', 'build', '--', '--noCheck', '--outDir', outputDirectory], {
    cwd: SERVER_DIRECTORY,
  });
  await copyFile(path.join(SERVER_DIRECTORY, 'package.json'), path.join(directory, 'package.json'));
  for (const name of ['db', 'node_modules']) {
    await symlink(path.join(SERVER_DIRECTORY, name), path.join(directory, name));
  }

  return {
    outputDirectory,
    startScript: (fileName, environment) => startProcess(path.join(outputDirectory, fileName), environment),
  };
}
