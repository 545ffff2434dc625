import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import AppRoot from './app/AppRoot.jsx';
import { createDeviceServices } from './services/index.js';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
