import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './app/App';
import { createExpoPlatform } from './src/platform/createExpoPlatform';
import { createServices } from './src/services/createServices';

const platform = createExpoPlatform();
const services = createServices(platform);

// At module scope, because a background launch evaluates this file without mounting a component.
platform.backgroundTask.define(services.background.handleFix);

// `App` hides the splash screen once its fonts and settings are loaded.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services }));
