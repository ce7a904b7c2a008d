import { initializeSslPinning } from 'react-native-ssl-public-key-pinning';
import { createPinnedNetwork } from './pinning';

jest.mock('react-native-ssl-public-key-pinning', () => ({ initializeSslPinning: jest.fn() }));
jest.useFakeTimers();

function sendPinnedRequest(initialization) {
  initializeSslPinning.mockReturnValue(initialization);
  const sendRequest = jest.fn(async () => 'response');
  const network = createPinnedNetwork({ sendRequest }, 'api.runback.test', ['primary', 'backup']);
  return { sendRequest, responsePromise: network.sendRequest('request') };
}

it('pins both keys for the host', () => {
  sendPinnedRequest(Promise.resolve());

  expect(initializeSslPinning).toHaveBeenCalledWith({ 'api.runback.test': { publicKeyHashes: ['primary', 'backup'] } });
});

it('sends no request before pinning has started', async () => {
  const { sendRequest } = sendPinnedRequest(new Promise(() => undefined));

  await jest.runAllTimersAsync();

  expect(sendRequest).not.toHaveBeenCalled();
});

it('sends the request once pinning has started', async () => {
  expect(await sendPinnedRequest(Promise.resolve()).responsePromise).toBe('response');
});

it('fails the request when pinning cannot start', async () => {
  const { responsePromise } = sendPinnedRequest(Promise.reject(new Error('invalid pin')));

  await expect(responsePromise).rejects.toThrow('invalid pin');
});
