import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import sql from 'sql-template-tag';
import { loadDemoDataOnce } from '../../dev/demo/index.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { config, database } = server.dependencies;

describe('after a failed load and a second load', () => {
  before(async () => {
    // The media directory is a file, so the load fails at its first upload.
    await assert.rejects(loadDemoDataOnce({ ...config, MEDIA_DIRECTORY: import.meta.filename, LOG_LEVEL: 'silent' }));
    await loadDemoDataOnce(config);
  });

  test('the database has the messages of the last step', async () => {
    assert.ok(await database.hasRow(sql`SELECT FROM messages`));
  });

  test('a third load keeps a user who signed up since', async () => {
    const user = await server.createUser();

    await loadDemoDataOnce(config);

    assert.equal((await user.get('/me')).status, 200);
  });
});
