import { nativeClipboard } from '@/device/clipboard';
import { nativeCrypto } from '@/device/crypto';
import type { DeviceServices } from '@/device/services';

import { browserDatePicker } from './browserDatePicker';
import { browserFiles } from './browserFiles';
import { browserFileStore } from './browserFileStore';
import { browserLocation } from './browserLocation';
import { BrowserMapView } from './BrowserMapView';
import { browserNetwork } from './browserNetwork';
import { browserNotifications } from './browserNotifications';
import { browserPdf } from './browserPdf';
import { browserPhotoPicker } from './browserPhotoPicker';
import { createBrowserStore } from './browserStore';
import { browserTextSize } from './browserTextSize';

declare global {
  interface Window {
    /** Set by the end-to-end tests, whose API has its own port. */
    previewApiUrl?: string;
  }
}

const doNothing = () => undefined;

export function createBrowserServices(): DeviceServices {
  return {
    // expo-clipboard and expo-crypto have browser implementations of their own.
    clipboard: nativeClipboard,
    crypto: nativeCrypto,
    datePicker: browserDatePicker,
    files: browserFiles,
    fileStore: browserFileStore,
    haptics: { playSelection: doNothing, playSuccess: doNothing },
    keyValueStore: createBrowserStore('storage/'),
    links: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
    },
    location: browserLocation,
    MapView: BrowserMapView,
    network: browserNetwork,
    notifications: browserNotifications,
    pdf: browserPdf,
    photoPicker: browserPhotoPicker,
    secureStore: createBrowserStore('secure/'),
    server: {
      url: window.previewApiUrl ?? `http://${window.location.hostname}:8000`,
      openSocket: (url) => new WebSocket(url),
    },
    splashScreen: { preventAutoHide: doNothing, hide: doNothing },
    textSize: browserTextSize,
  };
}
