import { type Haptics, nativeHaptics } from './haptics';

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  haptics: Haptics;
}

export function createDeviceServices(): DeviceServices {
  return {
    haptics: nativeHaptics,
  };
}
