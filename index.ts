import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import appConfig from './app.json';
import { createPhoneDependencies } from './src/adapters/createPhoneDependencies';
import { App } from './src/app/App';

const dependencies = createPhoneDependencies();

AppRegistry.registerComponent(appConfig.name, () => () => createElement(App, { dependencies }));
