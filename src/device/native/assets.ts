import { Platform } from 'react-native';
import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import type { Assets } from '../deviceServices';

export const assets: Assets = {
  readAsset: path => (Platform.OS === 'android' ? readFileAssets(path) : readFile(`${MainBundlePath}/${path}`)),
};
