// Installs the URL and TextDecoder globals before any other module reads them.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { FatalErrorBoundary } from './src/platform/native/FatalErrorBoundary';
import { createNativePlatformServices } from './src/platform/native/nativePlatformServices';

// babel.config.js replaces this expression with the build setting.
const platformServices = createNativePlatformServices(process.env.SAANJH_API_URL);

function Root() {
  return createElement(FatalErrorBoundary, null, createElement(App, { platformServices }));
}

AppRegistry.registerComponent(appName, () => Root);
