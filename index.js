import './src/device/native/polyfills';
import { createNativeDeviceServices } from './src/device/native';
import { registerApp } from './src/ui/app/registerApp';

registerApp(createNativeDeviceServices());
