import { type Clipboard, nativeClipboard } from './clipboard';
import { type CryptoService, nativeCrypto } from './crypto';
import { type DatePicker, nativeDatePicker } from './datePicker';
import { type Files, nativeFiles } from './files';
import { type Haptics, nativeHaptics } from './haptics';
import { type KeyValueStore, nativeKeyValueStore } from './keyValueStore';
import { type Links, nativeLinks } from './links';
import { type LocationService, nativeLocation } from './location';
import { type MapView, NativeMapView } from './mapView';
import { nativeNetwork, type Network } from './network';
import { nativePdf, type Pdf } from './pdf';
import { nativeSecureStore, type SecureStore } from './secureStore';
import { createNativeServer, type Server } from './server';
import { nativeSplashScreen, type SplashScreen } from './splashScreen';

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  clipboard: Clipboard;
  crypto: CryptoService;
  datePicker: DatePicker;
  files: Files;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  links: Links;
  location: LocationService;
  MapView: MapView;
  network: Network;
  pdf: Pdf;
  secureStore: SecureStore;
  server: Server;
  splashScreen: SplashScreen;
}

export function createDeviceServices(): DeviceServices {
  return {
    clipboard: nativeClipboard,
    crypto: nativeCrypto,
    datePicker: nativeDatePicker,
    files: nativeFiles,
    haptics: nativeHaptics,
    keyValueStore: nativeKeyValueStore,
    links: nativeLinks,
    location: nativeLocation,
    MapView: NativeMapView,
    network: nativeNetwork,
    pdf: nativePdf,
    secureStore: nativeSecureStore,
    server: createNativeServer(),
    splashScreen: nativeSplashScreen,
  };
}
