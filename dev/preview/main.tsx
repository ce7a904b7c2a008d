import { AppRegistry } from 'react-native';
import { registerApp } from '@ui/app/registerApp';
import { name as appName } from '../../app.json';
import { createPreviewDeviceServices } from './adapters';
import { loadFonts } from './fonts';
import { installMissingApis } from './missingApis';

installMissingApis();
registerApp(createPreviewDeviceServices());
await loadFonts();
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
