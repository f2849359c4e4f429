/** The entry point of the map page, which runs in MapView's WebView. */
import { Map, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';

import type { MapCommand, MapEvent, MapScene } from '@/device/mapMessages';

import { buildBaseLayers, TILE_SOURCE } from './baseLayers';
import { changeZoom, frameCounty, MAX_BOUNDS, MAX_ZOOM, moveCamera, revealPoint } from './camera';
import { drawMarkerImage, MARKER_PIXEL_RATIO } from './markerImages';
import { buildMarkerLayers, buildMarkerSources } from './markerLayers';
import { handlePress } from './selection';
import { registerTileProtocol, TILES_URL } from './tiles';

const MIN_LOCATE_ZOOM = 11;

let view: { map: Map; scene: MapScene } | undefined;

function postEvent(event: MapEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function buildStyle(scene: MapScene): StyleSpecification {
  return {
    version: 8,
    sources: { [TILE_SOURCE]: { type: 'vector', url: TILES_URL }, ...buildMarkerSources(scene) },
    layers: [...buildBaseLayers(scene), ...buildMarkerLayers(scene)],
  };
}

function createView(scene: MapScene): { map: Map; scene: MapScene } {
  const map = new Map({
    container: 'map',
    style: buildStyle(scene),
    maxBounds: MAX_BOUNDS,
    maxZoom: MAX_ZOOM,
    // The app draws the attribution, where its sheet does not cover it.
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  const newView = { map, scene };
  map.touchZoomRotate.disableRotation();
  map.setMissingStyleImageResolver((imageId) => {
    map.addImage(imageId, drawMarkerImage(JSON.parse(imageId)), { pixelRatio: MARKER_PIXEL_RATIO });
  });
  map.on('load', () => postEvent({ type: 'rendered' }));
  map.on('click', async ({ point }) => {
    const pinIds = await handlePress(map, point, newView.scene.insets);
    if (pinIds) postEvent({ type: 'selectPins', pinIds });
  });
  frameCounty(map, scene, false);
  return newView;
}

function updateMap(map: Map, previousScene: MapScene, scene: MapScene): void {
  // MapLibre compares the two styles and applies only the differences.
  map.setStyle(buildStyle(scene));
  const selectedPin = scene.pins.find((pin) => pin.id === scene.selectedPinId);
  if (scene.county !== previousScene.county) {
    frameCounty(map, scene, true);
  } else if (selectedPin && scene.selectedPinId !== previousScene.selectedPinId) {
    revealPoint(map, selectedPin, scene.insets);
  }
}

function runCommand(command: MapCommand): void {
  if (!view) {
    if (command.type === 'setScene') view = createView(command.scene);
    return;
  }
  const { map, scene } = view;
  switch (command.type) {
    case 'setScene':
      view.scene = command.scene;
      return updateMap(map, scene, command.scene);
    case 'zoomIn':
      return changeZoom(map, 1, scene.insets);
    case 'zoomOut':
      return changeZoom(map, -1, scene.insets);
    case 'centerOn': {
      const zoom = Math.max(map.getZoom(), MIN_LOCATE_ZOOM);
      return moveCamera(map, { center: command.center, zoom }, scene.insets);
    }
  }
}

// For example, the Map constructor throws when WebGL is unavailable.
window.addEventListener('error', () => postEvent({ type: 'failed' }));
// react-native-webview dispatches on window (iOS) or document (Android); capturing receives both.
window.addEventListener('message', ({ data }) => runCommand(JSON.parse(data)), { capture: true });

setWorkerUrl(URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })));
registerTileProtocol();
postEvent({ type: 'listening' });
