import { AppRegistry } from 'react-native';
import { createApp } from '../../App';
import { name as appName } from '../../app.json';
import { browserAppState } from './services/appState';
import { browserCapture } from './services/capture';
import { browserFiles } from './services/files';
import { browserShare } from './services/share';
import { createBrowserStorage } from './services/storage';

// Chromium treats a quick drag as a fling and then swallows the next tap.
document.addEventListener(
  'touchmove',
  event => {
    if ((event.target as Element).closest('[style*="touch-action: none"]')) {
      event.preventDefault();
    }
  },
  { passive: false },
);

const App = createApp({
  storage: createBrowserStorage(),
  share: browserShare,
  capture: browserCapture,
  files: browserFiles,
  appState: browserAppState,
});

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
});
