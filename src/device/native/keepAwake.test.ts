import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createKeepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('lets the screen sleep when the only lock is released', () => {
  const releaseLock = createKeepAwake().acquireWakeLock();

  releaseLock();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('keeps the screen on while another lock is held', () => {
  const keepAwake = createKeepAwake();
  const releaseFirstLock = keepAwake.acquireWakeLock();
  keepAwake.acquireWakeLock();

  releaseFirstLock();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
