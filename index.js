import { AppRegistry } from 'react-native';
import { createApp } from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/utils/platform/phone/phoneServices';

AppRegistry.registerComponent(appName, () => createApp(createPhoneServices()));
