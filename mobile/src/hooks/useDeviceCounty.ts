import { useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { LocationService } from '@/device/location';
import { type CountyLookup, findCounty } from '@/domain/countyLookup';
import type { Position } from '@/domain/distance';

export const POSITION_TIMEOUT_MS = 10_000;

export type DeviceCountyState =
  | { status: 'idle' }
  | { status: 'locating' }
  | { status: 'denied' }
  /** Also the state when the phone's location services are off. */
  | { status: 'timedOut' }
  | CountyLookup;

export interface DeviceCounty {
  state: DeviceCountyState;
  position: Position | null;
  /** Prompts for permission if needed, and resolves with the final state. */
  locate(): Promise<DeviceCountyState>;
  /** Never prompts. Without permission, the state is `idle`. */
  locateIfPermitted(): Promise<DeviceCountyState>;
}

function getPositionOrNull(location: LocationService): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void location
      .getPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Finds the county on the phone. The position is neither stored nor sent. */
export function useDeviceCounty(): DeviceCounty {
  const { location } = useDevice();
  const [state, setState] = useState<DeviceCountyState>({ status: 'idle' });
  const [position, setPosition] = useState<Position | null>(null);

  // A state initializer keeps both functions stable for use as effect dependencies.
  const [actions] = useState(() => {
    function finishLookup(
      finalState: DeviceCountyState,
      finalPosition: Position | null = null,
    ): DeviceCountyState {
      setState(finalState);
      setPosition(finalPosition);
      return finalState;
    }

    async function lookUpCounty(): Promise<DeviceCountyState> {
      setState({ status: 'locating' });
      const newPosition = await getPositionOrNull(location);
      if (!newPosition) return finishLookup({ status: 'timedOut' });
      return finishLookup(findCounty(newPosition), newPosition);
    }

    return {
      locate: async () =>
        (await location.requestPermission()) === 'granted'
          ? lookUpCounty()
          : finishLookup({ status: 'denied' }),
      locateIfPermitted: async () =>
        (await location.getPermission()) === 'granted'
          ? lookUpCounty()
          : finishLookup({ status: 'idle' }),
    };
  });

  return { state, position, ...actions };
}
