import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

export function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
