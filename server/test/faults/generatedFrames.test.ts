import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { MINUTE_MS } from '../../src/lib/clock.ts';
import { clientFrameSchema } from '../../src/realtime/frames.ts';
import { createChat, createSendFrame } from '../support/messages.ts';
import { startSocketServer } from '../support/socket.ts';
import { listFields, replaceField } from './support/fields.ts';
import { createUserData, readUserData } from './support/userData.ts';
import { generateMutations, serializeJson } from './support/values.ts';

const server = await startSocketServer();
const userData = await createUserData(server);

const FRAME_BUILDERS = { ping: () => ({ type: 'ping' }), 'message.send': createSendFrame };
const CLIENT_ERROR_CODES = ['validation_failed', 'not_found', 'id_in_use'];

/** Sends each payload on one socket of `user`, and returns the codes of the error frames. Throws if the socket closes. */
async function sendPayloads(user, payloads) {
  const socket = await server.openSocket(user);
  const frames = [];
  socket.webSocket.on('message', data => frames.push(JSON.parse(data)));
  for (const payload of payloads) {
    // The frame rate limit counts per minute.
    server.clock.advanceTime(MINUTE_MS);
    socket.webSocket.send(payload);
    socket.sendFrame({ type: 'ping' });
    await socket.waitForFrames('pong');
  }
  return frames.filter(frame => frame.type === 'error').map(frame => frame.code);
}

for (const frameSchema of clientFrameSchema.options) {
  const frameType = frameSchema.shape.type.value;

  test(`accepts or rejects each generated value in a ${frameType} frame without a server error`, async () => {
    const { member, channelId } = await createChat(server);
    const fields = listFields(z.toJSONSchema(frameSchema, { io: 'input' }), undefined, ['frame']);
    const payloads = generateMutations(fields, frameType).map(({ path, value }) =>
      serializeJson(replaceField({ frame: FRAME_BUILDERS[frameType](channelId) }, path, value).frame),
    );

    const errorCodes = await sendPayloads(member, payloads);

    const unexpectedCodes = errorCodes.filter(code => !CLIENT_ERROR_CODES.includes(code));
    assert.deepEqual(unexpectedCodes, []);
  });
}

for (const [description, payload] of [
  ['an empty frame', ''],
  ['truncated JSON', '{"type":"pi'],
  ['a binary frame', Buffer.from([0x00, 0xff, 0xfe])],
  ['JSON nested 8,000 deep', '['.repeat(8000) + ']'.repeat(8000)],
]) {
  test(`answers ${description} with validation_failed`, async () => {
    assert.deepEqual(await sendPayloads(await server.createUser(), [payload]), ['validation_failed']);
  });
}

for (const fieldName of ['id', 'channelId', 'imageId']) {
  test(`changes nothing of a stranger whose ids are sent as ${fieldName}`, async () => {
    const { member, channelId } = await createChat(server);
    const originalTime = server.clock.getCurrentTime();
    const originalResponses = await readUserData(userData);
    const payloads = userData.ids.map(id => serializeJson(createSendFrame(channelId, { [fieldName]: id })));

    await sendPayloads(member, payloads);

    server.clock.setTime(originalTime);
    assert.deepEqual(await readUserData(userData), originalResponses);
  });
}
