import { registerRootComponent } from 'expo';
import { createElement, type ReactNode, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';

// Imported on demand, because each side uses modules that the other platform lacks.
const devicePromise =
  Platform.OS === 'web'
    ? import('./browser').then((module) => module.createPreviewDevice())
    : import('./phone').then((module) => module.createDemoPhoneDevice());

function DemoApp(): ReactNode {
  return createElement(App, { device: use(devicePromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(DemoApp)));
