import * as mdiExports from '@mdi/js';
import { expect, type Page, test } from '@playwright/test';

import { CATEGORY_ICON_PATHS } from '../../mobile/map/markerImages';
import { categoryIcons } from '../../mobile/src/components/categoryIcons';
import type { PagePin } from '../../mobile/src/device/mapMessages';
import { darkMapColors, lightMapColors } from '../../mobile/src/theme/mapColors';
import { API_URL } from '../support/environment';
import {
  buildScene,
  countPixels,
  loadMapPage,
  renderMapPage,
  sendCommand,
} from '../support/mapPage';

const RALEIGH = { lat: 35.7796, lng: -78.6382 };
const PIN_COLOR = lightMapColors.pins.housing;

const createPin = (id: string, lngOffset = 0): PagePin => ({
  id,
  category: 'housing',
  lat: RALEIGH.lat,
  lng: RALEIGH.lng + lngOffset,
});

const pollPixelCount = (page: Page, color: string) => expect.poll(() => countPixels(page, color));

/** Frames a county-sized area whose center is RALEIGH. */
function buildCenteredScene(pins: PagePin[]) {
  const { lat, lng } = RALEIGH;
  const countyBounds = { west: lng - 0.4, east: lng + 0.4, south: lat - 0.2, north: lat + 0.2 };
  return buildScene('Wake', { pins, countyBounds });
}

const pressCenter = (page: Page) => page.mouse.click(195, 422);

test('draws land, water, roads and markers in both themes without a request', async ({ page }) => {
  const log = await renderMapPage(page, buildScene('New Hanover'));

  for (const colors of [lightMapColors, darkMapColors]) {
    await sendCommand(page, { type: 'setScene', scene: buildScene('New Hanover', { colors }) });
    for (const color of [colors.land, colors.water, colors.interstate, colors.cluster]) {
      await pollPixelCount(page, color).toBeGreaterThan(100);
    }
  }

  expect(log).toMatchObject({ requestUrls: [], errors: [] });
});

test('draws a scene that arrives while the first one is loading', async ({ page }) => {
  const log = await loadMapPage(page);
  const scenes = [buildCenteredScene([]), buildCenteredScene([createPin('a')])];

  await Promise.all(scenes.map((scene) => sendCommand(page, { type: 'setScene', scene })));

  await expect.poll(() => log.events).toEqual([{ type: 'listening' }, { type: 'rendered' }]);
  await pollPixelCount(page, PIN_COLOR).toBeGreaterThan(0);
});

test('the content security policy blocks a request', async ({ page }) => {
  const log = await loadMapPage(page);

  await page.evaluate((url) => fetch(url).catch(() => undefined), `${API_URL}/health`);

  await expect.poll(() => log.errors.join()).toContain('connect-src');
  expect(log.requestUrls).toEqual([]);
});

test('a press reports a pin, or no pin on the background', async ({ page }) => {
  const log = await renderMapPage(page, buildCenteredScene([createPin('a')]));

  await pressCenter(page);
  await expect.poll(() => log.events.at(-1)).toEqual({ type: 'selectPins', pinIds: ['a'] });
  await page.mouse.click(50, 100);
  await expect.poll(() => log.events.at(-1)).toEqual({ type: 'selectPins', pinIds: [] });
});

test('a press reports every pin at a shared address', async ({ page }) => {
  const log = await renderMapPage(page, buildCenteredScene([createPin('a'), createPin('b')]));

  await pressCenter(page);

  await expect.poll(() => log.events.at(-1)).toEqual({ type: 'selectPins', pinIds: ['a', 'b'] });
});

test('a press splits a cluster of nearby pins', async ({ page }) => {
  await renderMapPage(page, buildCenteredScene([createPin('a', -0.01), createPin('b', 0.01)]));
  expect(await countPixels(page, PIN_COLOR)).toBe(0);

  await pressCenter(page);

  await pollPixelCount(page, PIN_COLOR).toBeGreaterThan(600);
});

test('selecting a pin off the screen brings it into view', async ({ page }) => {
  const scene = buildCenteredScene([createPin('a', 1)]);
  await renderMapPage(page, scene);

  await sendCommand(page, { type: 'setScene', scene: { ...scene, selectedPinId: 'a' } });

  await pollPixelCount(page, PIN_COLOR).toBeGreaterThan(800);
});

test('the zoom and locate commands move the camera', async ({ page }) => {
  const pin = createPin('a', 0.6);
  await renderMapPage(page, buildCenteredScene([pin]));

  await sendCommand(page, { type: 'zoomOut' });
  await pollPixelCount(page, PIN_COLOR).toBeGreaterThan(0);
  await sendCommand(page, { type: 'zoomIn' });
  await pollPixelCount(page, PIN_COLOR).toBe(0);
  await sendCommand(page, { type: 'centerOn', center: pin });
  await pollPixelCount(page, PIN_COLOR).toBeGreaterThan(0);
});

test('reports a failure when WebGL is unavailable', async ({ page }) => {
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  const log = await loadMapPage(page);

  await sendCommand(page, { type: 'setScene', scene: buildScene('Wake') });

  await expect.poll(() => log.events).toContainEqual({ type: 'failed' });
});

test("the pins use the app's category icons", () => {
  const iconPaths = new Map(Object.entries(mdiExports));
  const expectedPaths = Object.entries(categoryIcons).map(([category, iconName]) => {
    const exportName = `mdi-${iconName}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
    return [category, iconPaths.get(exportName)];
  });

  expect(CATEGORY_ICON_PATHS).toEqual(Object.fromEntries(expectedPaths));
});
