import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
