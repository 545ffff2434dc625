import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import AppRoot from '../app/AppRoot.jsx';
import { createDeviceServices } from '../services/index.js';

import { preparePreview } from './browser/preparePreview.js';

function registerApp(services) {
  registerRootComponent(() => createElement(AppRoot, { services }));
}

const deviceServices = createDeviceServices();

if (Platform.OS === 'web') {
  preparePreview(deviceServices).then(registerApp);
} else {
  registerApp(deviceServices);
}
