import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

it('returns the picked image without its reported type', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/1.jpg', width: 1600, height: 1200, type: 'image/heic' }],
  });

  expect(await imagePicker.pickImage()).toEqual({ uri: 'file:///tmp/1.jpg', width: 1600, height: 1200 });
});

it('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

it('rejects when the library resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImage()).rejects.toThrow('the image picker failed: permission');
});
