import type { Assets } from '@device/deviceServices';
import mapContent from '../../../assets/generated/map.json?raw';

const CONTENT_BY_PATH: Record<string, string> = { 'generated/map.json': mapContent };

export const assets: Assets = {
  readAsset(path) {
    const content = CONTENT_BY_PATH[path];
    return content ? Promise.resolve(content) : Promise.reject(new Error(`no asset has path ${path}`));
  },
};
