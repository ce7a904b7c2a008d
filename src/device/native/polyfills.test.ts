import { FakeSocket } from '@testing/device/fakeSocket';

it('lets partysocket deliver a message without a built-in MessageEvent', async () => {
  jest.useFakeTimers();
  delete globalThis.MessageEvent;
  jest.requireActual('./polyfills');
  const { default: ReconnectingSocket } = jest.requireActual('partysocket/ws');
  const nativeSocket = new FakeSocket('wss://api.runback.test/ws', 'token');
  const socket = new ReconnectingSocket(nativeSocket.url, null, { WebSocket: jest.fn(() => nativeSocket) });
  const messages = [];
  socket.addEventListener('message', event => messages.push(event.data));
  await jest.advanceTimersByTimeAsync(0);

  nativeSocket.dispatchEvent(Object.assign(new Event('message'), { data: 'hello' }));

  expect(messages).toEqual(['hello']);
});
