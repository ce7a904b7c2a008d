import { buildHistory, buildMessage, createMessagePager, MESSAGES_ROUTE, PICKED_IMAGE } from '@testing/builders/chat';
import { CHANNEL_ID } from '@testing/builders/squads';
import { advanceTime, startTestRealtime } from '@testing/realtime';
import { startChatSync } from './chatSync';
import { getCachedHistory } from './history';
import { storeLocalImage } from './localImages';
import { listUnsentMessages } from './outbox';

const READ_POSITION_ROUTE = `PUT /channels/${CHANNEL_ID}/read-position`;

/** The socket is still connecting. */
async function startChat(device = undefined) {
  const serverHistory = buildHistory(1, 0);
  const phone = await startTestRealtime({ device, routes: { [MESSAGES_ROUTE]: createMessagePager(serverHistory) } });
  const chat = await startChatSync(phone.context, phone.realtime);
  const listSentFrames = () => phone.sockets.flatMap(socket => socket.sentFrames);

  return {
    ...phone,
    chat,
    files: phone.context.device.files,
    listSentFrames,
    listSentTexts: () => listSentFrames().map(frame => frame.text),
    listUnsent: () => listUnsentMessages(chat.unsentMessages.getState(), CHANNEL_ID),
    async sendMessage(text, { image = null, channelId = CHANNEL_ID } = {}) {
      const localImage = image && (await storeLocalImage(phone.context.device.files, image));
      await chat.enqueueMessage(channelId, { text, image: localImage });
      await advanceTime(0);
    },
    acknowledgeLastFrame() {
      const { id, text } = listSentFrames().at(-1);
      const message = buildMessage(serverHistory.messages.length + 1, { id, text });
      serverHistory.messages.push(message);
      return phone.emitFrame({ type: 'message.new', message });
    },
    failLastFrame: code => phone.emitFrame({ type: 'error', id: listSentFrames().at(-1).id, code, message: code }),
  };
}

async function startConnectedChat(device = undefined) {
  const phone = await startChat(device);
  await phone.completeHandshake();
  return phone;
}

test('sends a message only after the previous one is acknowledged', async () => {
  const { sendMessage, acknowledgeLastFrame, listSentTexts } = await startConnectedChat();
  await sendMessage('First');
  await sendMessage('Second');
  await sendMessage('Third');

  await acknowledgeLastFrame();

  expect(listSentTexts()).toEqual(['First', 'Second']);
});

test('holds one message after a lost acknowledgement and a second send', async () => {
  const { context, sendMessage, reconnectSocket, acknowledgeLastFrame, listSentFrames, listUnsent } =
    await startConnectedChat();
  await sendMessage('On my way');
  const [{ id }] = listUnsent();

  await reconnectSocket();
  await acknowledgeLastFrame();

  expect(listSentFrames()).toMatchObject([{ id }, { id }]);
  expect(getCachedHistory(context.queryClient, CHANNEL_ID).messages).toMatchObject([{ id }]);
  expect(listUnsent()).toEqual([]);
});

test('sends a message again when no reply arrives on an open socket', async () => {
  const { sendMessage, listSentTexts } = await startConnectedChat();
  await sendMessage('On my way');

  await advanceTime(17_000);

  expect(listSentTexts()).toEqual(['On my way', 'On my way']);
});

test('sends the messages of an earlier launch in order, although the clock moved back', async () => {
  const earlierLaunch = await startChat();
  await earlierLaunch.sendMessage('First');
  jest.setSystemTime(Date.now() - 3_600_000);
  await earlierLaunch.sendMessage('Second');
  earlierLaunch.chat.stop();
  earlierLaunch.realtime.stop();

  const { acknowledgeLastFrame, listSentTexts } = await startConnectedChat(earlierLaunch.context.device);
  await acknowledgeLastFrame();

  expect(listSentTexts()).toEqual(['First', 'Second']);
});

test('keeps the text of a rejected message', async () => {
  const { sendMessage, failLastFrame, listUnsent } = await startConnectedChat();
  await sendMessage('On my way');

  await failLastFrame('not_found');

  expect(listUnsent()).toMatchObject([{ text: 'On my way', rejectionCode: 'not_found' }]);
});

test('continues with the message after a rejected one', async () => {
  const { sendMessage, failLastFrame, listSentTexts } = await startConnectedChat();
  await sendMessage('First');
  await sendMessage('Second');

  await failLastFrame('validation_failed');

  expect(listSentTexts()).toEqual(['First', 'Second']);
});

test.each(['service_unavailable', 'internal_error', 'rate_limited'])('sends a message again after %s', async code => {
  const { sendMessage, failLastFrame, listSentTexts } = await startConnectedChat();
  await sendMessage('On my way');

  await failLastFrame(code);
  await advanceTime(2000);

  expect(listSentTexts()).toEqual(['On my way', 'On my way']);
});

test('does not send a message that was discarded during the handshake', async () => {
  const { chat, sendMessage, completeHandshake, listUnsent, listSentTexts } = await startChat();
  await sendMessage('Wrong chat');

  await chat.removeUnsentMessage(listUnsent()[0]);
  await completeHandshake();

  expect(listSentTexts()).toEqual([]);
});

test('sends the id of an uploaded image', async () => {
  const { files, sendMessage, listUnsent, listSentFrames } = await startConnectedChat();
  files.uploadFiles.mockResolvedValue({ status: 201, body: '{}' });

  await sendMessage('', { image: PICKED_IMAGE });

  expect(listSentFrames()).toMatchObject([{ type: 'message.send', imageId: listUnsent()[0].image.id }]);
});

test("deletes an image's file once its message is acknowledged", async () => {
  const { files, sendMessage, acknowledgeLastFrame } = await startConnectedChat();
  files.uploadFiles.mockResolvedValue({ status: 201, body: '{}' });
  await sendMessage('', { image: PICKED_IMAGE });

  await acknowledgeLastFrame();

  expect(files.fileNames.size).toBe(0);
});

test('rejects a message whose image file is missing', async () => {
  const { files, sendMessage, completeHandshake, listUnsent } = await startChat();
  await sendMessage('The new nets', { image: PICKED_IMAGE });
  files.fileNames.clear();

  await completeHandshake();

  expect(listUnsent()).toMatchObject([{ text: 'The new nets', rejectionCode: 'invalid_image' }]);
});

test("sends a message while another channel's upload fails", async () => {
  const { sendMessage, listSentTexts } = await startConnectedChat();
  await sendMessage('', { image: PICKED_IMAGE, channelId: 'other-channel' });

  await sendMessage('On my way');

  expect(listSentTexts()).toEqual(['On my way']);
});

test('discards every unsent message and its file', async () => {
  const { chat, files, sendMessage } = await startChat();
  await sendMessage('', { image: PICKED_IMAGE });

  await chat.discardUnsentItems();

  expect([chat.countUnsentItems(), files.fileNames.size]).toEqual([0, 0]);
});

test('discards the unsent messages of one channel only', async () => {
  const { chat, sendMessage } = await startChat();
  await sendMessage('On my way');
  await sendMessage('See you Sunday', { channelId: 'other-channel' });

  await chat.discardUnsentContent(CHANNEL_ID);

  expect(Object.values(chat.unsentMessages.getState())).toMatchObject([{ text: 'See you Sunday' }]);
});

test('sends the latest read position once the server is reachable', async () => {
  const { chat, api, completeHandshake } = await startChat();
  chat.markChannelRead(CHANNEL_ID, 4);
  chat.markChannelRead(CHANNEL_ID, 5);
  await advanceTime();
  const storePosition = jest.fn();
  api.routes[READ_POSITION_ROUTE] = storePosition;

  await completeHandshake();

  expect(storePosition.mock.calls).toMatchObject([[{ body: { sequenceNumber: 5 } }]]);
});
