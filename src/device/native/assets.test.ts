import { Platform } from 'react-native';
import { readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { assets } from './assets';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/Runback.app',
  readFile: jest.fn(),
  readFileAssets: jest.fn(),
}));

it('reads from the app bundle on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await assets.readAsset('generated/map.json');

  expect(readFile).toHaveBeenCalledWith('/Runback.app/generated/map.json');
});

it('reads from the assets of the package on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await assets.readAsset('generated/map.json');

  expect(readFileAssets).toHaveBeenCalledWith('generated/map.json');
});
