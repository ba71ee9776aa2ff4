// Hermes has no crypto.getRandomValues, which uuid needs. This import must come first.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeDevice } from './src/device/native/nativeDevice';

function NativeApp() {
  return createElement(App, { device: nativeDevice });
}

AppRegistry.registerComponent(appName, () => NativeApp);
