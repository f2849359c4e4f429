import { type Clipboard, nativeClipboard } from './clipboard';
import { type CryptoService, nativeCrypto } from './crypto';
import { type DatePicker, nativeDatePicker } from './datePicker';
import { type Files, nativeFiles } from './files';
import { type FileStore, nativeFileStore } from './fileStore';
import { type Haptics, nativeHaptics } from './haptics';
import { type KeyValueStore, nativeKeyValueStore } from './keyValueStore';
import { type Links, nativeLinks } from './links';
import { type LocationService, nativeLocation } from './location';
import { type MapView, NativeMapView } from './mapView';
import { nativeNetwork, type Network } from './network';
import { type Notifications, nativeNotifications } from './notifications';
import { nativePdf, type Pdf } from './pdf';
import { type PhotoPicker, nativePhotoPicker } from './photoPicker';
import { nativeSecureStore, type SecureStore } from './secureStore';
import { createNativeServer, type Server } from './server';
import { nativeSplashScreen, type SplashScreen } from './splashScreen';
import { nativeTextSize, type TextSize } from './textSize';

/** Everything that the app needs from the phone. The entry point supplies the implementations. */
export interface DeviceServices {
  clipboard: Clipboard;
  crypto: CryptoService;
  datePicker: DatePicker;
  files: Files;
  fileStore: FileStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  links: Links;
  location: LocationService;
  MapView: MapView;
  network: Network;
  notifications: Notifications;
  pdf: Pdf;
  photoPicker: PhotoPicker;
  secureStore: SecureStore;
  server: Server;
  splashScreen: SplashScreen;
  textSize: TextSize;
}

export function createDeviceServices(): DeviceServices {
  return {
    clipboard: nativeClipboard,
    crypto: nativeCrypto,
    datePicker: nativeDatePicker,
    files: nativeFiles,
    fileStore: nativeFileStore,
    haptics: nativeHaptics,
    keyValueStore: nativeKeyValueStore,
    links: nativeLinks,
    location: nativeLocation,
    MapView: NativeMapView,
    network: nativeNetwork,
    notifications: nativeNotifications,
    pdf: nativePdf,
    photoPicker: nativePhotoPicker,
    secureStore: nativeSecureStore,
    server: createNativeServer(),
    splashScreen: nativeSplashScreen,
    textSize: nativeTextSize,
  };
}
