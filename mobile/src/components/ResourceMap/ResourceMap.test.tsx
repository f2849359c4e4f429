import { POSITIONS } from '@test/fakes/location';
import { createFakeMapView } from '@test/fakes/mapView';
import { press } from '@test/interactions';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { DeviceContext } from '@/device/DeviceContext';
import { NativeMapView } from '@/device/mapView';
import { nativeTextSize } from '@/device/textSize';
import { i18n } from '@/i18n';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { MAP_LOAD_TIMEOUT_MS, ResourceMap } from './ResourceMap';

const mockPostMessage = jest.fn();

jest.mock('../../../map/dist/map.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///map.html' }]] }));
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    const { View } = jest.requireActual('react-native');
    jest.requireActual('react').useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View testID="web-view" {...props} />;
  },
}));

const PIN = { id: 'pin-1', name: '<b>Shelter</b>', category: 'housing', lat: 35.8, lng: -78.6 };

async function renderMap(MapView) {
  const callbacks = { onSelectPins: jest.fn(), onLocate: jest.fn(), onShowList: jest.fn() };
  const createElement = (userPosition = null) => (
    <DeviceContext value={{ MapView, textSize: nativeTextSize }}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <ResourceMap
            pins={[PIN]}
            county="Wake"
            selectedPinId={null}
            userPosition={userPosition}
            insets={{ top: 0, bottom: 0 }}
            {...callbacks}
          />
        </ThemeProvider>
      </I18nextProvider>
    </DeviceContext>
  );
  await render(createElement());
  return { ...callbacks, setPosition: (position) => screen.rerender(createElement(position)) };
}

const emitPageEvent = (event) =>
  fireEvent(screen.getByTestId('web-view'), 'message', {
    nativeEvent: { data: JSON.stringify(event) },
  });

afterEach(() => {
  jest.useRealTimers();
  mockPostMessage.mockClear();
});

test('offers the list when the map does not load in time', async () => {
  jest.useFakeTimers();
  const { onShowList } = await renderMap(createFakeMapView('pending'));

  await act(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));
  await press('button', 'Show list');

  expect(onShowList).toHaveBeenCalled();
});

test('requests the position, and centers on it when it arrives', async () => {
  const MapView = createFakeMapView();
  const { onLocate, setPosition } = await renderMap(MapView);

  await press('button', 'Show where I am');
  await setPosition(POSITIONS.raleigh);

  expect(onLocate).toHaveBeenCalled();
  expect(MapView.camera.centerOn).toHaveBeenCalledWith(POSITIONS.raleigh);
});

test('does not move for a position that the user did not ask for', async () => {
  const MapView = createFakeMapView();
  const { setPosition } = await renderMap(MapView);

  await setPosition(POSITIONS.raleigh);

  expect(MapView.camera.centerOn).not.toHaveBeenCalled();
});

describe('with the WebView', () => {
  test('sends the scene, without resource text, once the page listens', async () => {
    await renderMap(NativeMapView);
    expect(mockPostMessage).not.toHaveBeenCalled();

    await emitPageEvent({ type: 'listening' });

    expect(JSON.parse(mockPostMessage.mock.lastCall[0]).scene.pins).toEqual([
      { id: 'pin-1', category: 'housing', lat: 35.8, lng: -78.6 },
    ]);
  });

  test('forwards a zoom press to the page', async () => {
    await renderMap(NativeMapView);
    await emitPageEvent({ type: 'rendered' });

    await press('button', 'Zoom in');

    expect(mockPostMessage).toHaveBeenLastCalledWith('{"type":"zoomIn"}');
  });

  test("reports the page's selection", async () => {
    const { onSelectPins } = await renderMap(NativeMapView);

    await emitPageEvent({ type: 'selectPins', pinIds: ['pin-1'] });

    expect(onSelectPins).toHaveBeenCalledWith(['pin-1']);
  });

  test('loads the page again on Retry after its process is killed', async () => {
    await renderMap(NativeMapView);
    await fireEvent(screen.getByTestId('web-view'), 'renderProcessGone');
    expect(screen.queryByTestId('web-view')).toBeNull();

    await press('button', 'Retry');

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });
});
