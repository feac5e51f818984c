import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { deviceServices } from '@/services/device/deviceServices';

SplashScreen.preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: deviceServices }));
