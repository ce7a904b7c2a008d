import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs, { appendFile } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { mock, test } from 'node:test';
import { createLogger } from '../../src/lib/logger.ts';
import { startGame } from '../support/games.ts';
import { createPendingHighlight, uploadFiles } from '../support/highlights.ts';
import { uploadImage } from '../support/images.ts';
import { listFileNames, listMediaFiles } from '../support/mediaFiles.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer({ logger: createLogger('silent') });
const user = await server.createUser();

/** While `callback` runs, each write leaves a partial file and fails with `errorCode`. */
async function runWithFullDisk(callback, errorCode = 'ENOSPC') {
  mock.method(fs, 'writeFile', async filePath => {
    await appendFile(filePath, 'partial content');
    throw Object.assign(new Error(errorCode), { code: errorCode, syscall: 'write' });
  });
  syncBuiltinESMExports();
  try {
    return await callback();
  } finally {
    mock.restoreAll();
    syncBuiltinESMExports();
  }
}

function prepareImageUpload() {
  const id = randomUUID();
  return { id, sendUpload: () => uploadImage(user, { id }) };
}

async function prepareClipUpload() {
  const highlight = await createPendingHighlight(user, await startGame(user));
  return { id: highlight.id, sendUpload: () => uploadFiles(user, highlight) };
}

for (const [description, prepareUpload, fileNames] of [
  ['an image', prepareImageUpload, ['image.jpg']],
  ['a clip', prepareClipUpload, ['clip.mp4', 'thumbnail.jpg']],
]) {
  for (const errorCode of ['ENOSPC', 'EDQUOT']) {
    test(`answers ${description} whose write fails with ${errorCode} with storage_full`, async () => {
      const { sendUpload } = await prepareUpload();

      const { status, body } = await runWithFullDisk(sendUpload, errorCode);

      assert.deepEqual([status, body.code], [507, 'storage_full']);
    });
  }

  test(`leaves no file of ${description} that did not fit`, async () => {
    const { sendUpload } = await prepareUpload();
    const originalFiles = await listMediaFiles(server);

    await runWithFullDisk(sendUpload);

    assert.deepEqual(await listMediaFiles(server), originalFiles);
  });

  test(`stores ${description} that is sent again after space was freed`, async () => {
    const upload = await prepareUpload();
    await runWithFullDisk(upload.sendUpload);

    await upload.sendUpload();

    assert.deepEqual(await listFileNames(server, upload), fileNames);
  });
}
