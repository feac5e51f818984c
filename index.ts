import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { deviceServices } from './src/services/device/deviceServices';

SplashScreen.preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: deviceServices }));
