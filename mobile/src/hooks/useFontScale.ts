import { useSyncExternalStore } from 'react';

import { useDevice } from '@/device/DeviceContext';

export function useFontScale(): number {
  const { textSize } = useDevice();
  return useSyncExternalStore(textSize.subscribe, textSize.getFontScale);
}
