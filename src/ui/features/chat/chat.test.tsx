import { Image } from 'react-native';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildChannel, buildMessage, createMessagePager, MESSAGES_ROUTE } from '@testing/builders/chat';
import { buildPage } from '@testing/builders/pages';
import { buildSquad, CHANNEL_ID, SQUAD_ID } from '@testing/builders/squads';
import { buildUserSummary } from '@testing/builders/users';
import { createFakeDeviceServices } from '@testing/fakeDeviceServices';
import { enterText, pressButton, pressControl, renderApp } from '@testing/renderApp';

const READ_POSITION_ROUTE = `PUT /channels/${CHANNEL_ID}/read-position`;

async function openChat({ message = buildMessage(1), role = 'member', device = undefined } = {}) {
  const app = await renderApp({
    device,
    link: `runback://squads/${SQUAD_ID}/chat`,
    routes: {
      [`GET /squads/${SQUAD_ID}`]: buildSquad({ role }),
      'GET /channels': buildPage(buildChannel()),
      [MESSAGES_ROUTE]: createMessagePager({ historyVersion: 'version-1', messages: [message] }),
      [READ_POSITION_ROUTE]: undefined,
    },
  });
  await screen.findByText(message.text);
  const socket = app.device.network.sockets.at(-1);
  await act(async () => {
    socket.emitOpen();
    socket.emitFrame({ type: 'ready' });
  });
  return { ...app, socket };
}

async function openMenuWithScreenReader() {
  const event = { nativeEvent: { actionName: 'openMenu' } };
  await act(async () => fireEvent(screen.getByRole('article'), 'accessibilityAction', event));
  await screen.findByRole('button', { name: 'Copy text' });
}

function listModerationActions() {
  return screen.getAllByText(/^(Delete|Report|Block) /).map(text => text.props.children);
}

async function openChatWithRejectedMessage() {
  const { socket } = await openChat();
  await enterText('Message', 'On my way');
  await pressButton('Send');
  const [{ id }] = socket.sentFrames;
  await act(async () => socket.emitFrame({ type: 'error', id, code: 'forbidden', message: 'forbidden' }));
  return socket;
}

test('marks the open chat read', async () => {
  const { api } = await openChat();

  await waitFor(() => expect(api.listRequests(READ_POSITION_ROUTE)[0]).toMatchObject({ body: { sequenceNumber: 1 } }));
});

test('keeps a pasted text that is too long, and does not send it', async () => {
  await openChat();

  await enterText('Message', 'a'.repeat(2003));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2003));
  expect(screen.getByText('Too long to send. Remove 3 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('does not send whitespace', async () => {
  await openChat();

  await enterText('Message', ' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('uploads a photo that was attached before a restart', async () => {
  const { device, session } = await openChat();
  await pressButton('Add a photo');
  screen.unmount();
  session.stop();
  await openChat({ device });

  await pressButton('Send');

  expect(device.files.uploadFiles.mock.calls[0][0].parts[0].uri).toMatch(/^file:\/\/\/documents\/message-/);
});

test('sends a rejected message again on Retry', async () => {
  const socket = await openChatWithRejectedMessage();

  await pressButton('Retry');

  expect(socket.sentFrames.map(frame => frame.text)).toEqual(['On my way', 'On my way']);
});

test('removes a rejected message on a confirmed Discard', async () => {
  await openChatWithRejectedMessage();
  await pressButton('Discard');
  await screen.findByText('Discard this message?');

  await act(async () =>
    fireEvent.press(within(screen.getByLabelText('Discard this message?')).getByRole('button', { name: 'Discard' })),
  );

  expect(screen.queryByText('On my way')).toBeNull();
});

test('opens a pressed link', async () => {
  const { device } = await openChat({ message: buildMessage(1, { text: 'Map: www.example.com/map.' }) });

  await pressControl('link', 'www.example.com/map');

  expect(device.links.openUrl).toHaveBeenCalledWith('https://www.example.com/map');
});

test("copies a message's text", async () => {
  const { device } = await openChat();
  await openMenuWithScreenReader();

  await pressButton('Copy text');

  expect(device.sharing.copyText).toHaveBeenCalledWith('Message 1');
});

test('quotes the message in its menu', async () => {
  await openChat();

  await openMenuWithScreenReader();

  expect(within(screen.getByLabelText('Message options')).getByText('Message 1')).toBeOnTheScreen();
});

test('shares a photo from the viewer', async () => {
  const image = { id: 'image', url: 'https://api.runback.test/image.jpg', width: 800, height: 600 };
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(image.width, image.height));
  const { device } = await openChat({ message: buildMessage(1, { image }) });
  await pressButton(/^Ben Cole: Photo/);

  await pressButton('Save or share photo');

  expect(device.sharing.shareFile).toHaveBeenCalledWith('https://api.runback.test/image.jpg', 'image/jpeg');
});

test("offers a member Report and Block for another member's message", async () => {
  await openChat();

  await openMenuWithScreenReader();

  expect(listModerationActions()).toEqual(['Report message', 'Block Ben Cole']);
});

test("also offers an admin Delete for another member's message", async () => {
  await openChat({ role: 'admin' });

  await openMenuWithScreenReader();

  expect(listModerationActions()).toEqual(['Delete message', 'Report message', 'Block Ben Cole']);
});

test('offers a member only Delete for their own message', async () => {
  await openChat({ message: buildMessage(1, { sender: buildUserSummary() }) });

  await openMenuWithScreenReader();

  expect(listModerationActions()).toEqual(['Delete message']);
});

test('asks for the notification permission only the first time that a chat opens', async () => {
  const device = createFakeDeviceServices();
  device.permissions.hasPermission.mockResolvedValue(false);
  device.permissions.requestPermission.mockResolvedValue(false);
  await openChat({ device });

  await pressControl('tab', 'Members');
  await pressControl('tab', 'Chat');

  expect(device.permissions.requestPermission.mock.calls).toEqual([['notifications']]);
});
