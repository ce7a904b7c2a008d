import { DeviceEventEmitter, NativeModules } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { sendRequest } from './sendRequest';

const REQUEST_ID = 7;
const URL = 'https://api.runback.test/squads';
const { Networking } = NativeModules;

globalThis.XMLHttpRequest = XMLHttpRequest;

// No timer fires, as on Android in the background.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

/** Sends a request through React Native's XMLHttpRequest, and calls `respond` when it reaches the native module. */
function performRequest(options, respond, signal = new AbortController().signal) {
  Networking.sendRequest.mockImplementation((_request, setRequestId) => {
    setRequestId(REQUEST_ID);
    respond();
  });
  return sendRequest(new Request(URL, options), signal);
}

function emitResponse(status, body = '') {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, { 'Content-Type': 'application/json' }]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID]);
}

it('sends the method, the headers and the body', async () => {
  const headers = { authorization: 'Bearer token-1', 'content-type': 'application/json' };

  await performRequest({ method: 'POST', headers, body: '{"name":"Jokić"}' }, () => emitResponse(204));

  const [nativeRequest] = Networking.sendRequest.mock.lastCall;
  expect(nativeRequest).toMatchObject({ method: 'POST', url: URL, headers, data: { string: '{"name":"Jokić"}' } });
});

it('resolves with the response while timers are paused', async () => {
  const response = await performRequest({}, () => emitResponse(409, '{"code":"conflict"}'));

  expect(response.status).toBe(409);
  expect(response.headers.get('content-type')).toBe('application/json');
  expect(await response.text()).toBe('{"code":"conflict"}');
});

it('rejects when the connection fails', async () => {
  const emitFailure = () => DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, 'no route to host']);

  await expect(performRequest({}, emitFailure)).rejects.toThrow('the connection failed');
});

it('rejects when the signal aborts', async () => {
  const controller = new AbortController();

  const response = performRequest({}, () => controller.abort(), controller.signal);

  await expect(response).rejects.toThrow('the request was aborted');
});
