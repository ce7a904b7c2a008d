import NetInfo from '@react-native-community/netinfo';
import { mockAppState } from '@testing/device/appState';
import { FakeSocket, READY_STATE } from '@testing/device/fakeSocket';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));

function collectStatuses(connectionStates) {
  const statuses = [];
  createNetwork().subscribeToStatus(isOnline => statuses.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => emitState({ isConnected }));
  return statuses;
}

it('reports only changes of the status', () => {
  expect(collectStatuses([true, true, false, false, true])).toEqual([true, false, true]);
});

it('reports an unknown status as online', () => {
  expect(collectStatuses([null])).toEqual([true]);
});

it('refreshes the status when the app returns to the foreground', () => {
  const setAppState = mockAppState('background');
  createNetwork();

  setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('sends the token in the handshake of a socket', () => {
  globalThis.WebSocket = jest.fn();
  const Socket = createNetwork().createSocketClass('token-1');

  new Socket('wss://api.runback.test/ws');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.runback.test/ws', null, {
    headers: { Authorization: 'Bearer token-1' },
  });
});

it('closes a socket that opens after it was closed', () => {
  globalThis.WebSocket = FakeSocket;
  const Socket = createNetwork().createSocketClass('token-1');
  const socket = new Socket('wss://api.runback.test/ws');
  socket.close();

  socket.emitOpen();

  expect(socket.readyState).toBe(READY_STATE.closed);
});
