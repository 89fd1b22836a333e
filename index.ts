import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/device';

const device = createDeviceServices();
void device.systemUi.retainSplashScreen();

registerRootComponent(() => createElement(App, { device }));
