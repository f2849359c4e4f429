import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/device/services';

const services = createDeviceServices();
services.splashScreen.preventAutoHide();

registerRootComponent(() => createElement(App, { services }));
