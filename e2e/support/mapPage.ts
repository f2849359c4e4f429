import { expect, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { County } from '../../mobile/src/api/generated/schema';
import type { MapCommand, MapEvent, MapScene } from '../../mobile/src/device/mapMessages';
import { getCountyBounds } from '../../mobile/src/domain/countyOutlines';
import { lightMapColors } from '../../mobile/src/theme/mapColors';
import { ROOT_DIRECTORY } from './environment';

const PAGE_URL = pathToFileURL(join(ROOT_DIRECTORY, 'mobile/map/dist/map.html')).href;

/** Builds a scene with the directory seed's resources in `county`. */
export function buildScene(county: County, overrides: Partial<MapScene> = {}): MapScene {
  const seed = readFileSync(join(ROOT_DIRECTORY, 'backend/directory/data/resources.csv'));
  const pins = parse<any>(seed, { columns: true })
    .filter((row) => row.county === county && row.lat)
    .map(({ key, categories, lat, lng }) => ({
      id: key,
      category: categories.split('|')[0],
      lat: Number(lat),
      lng: Number(lng),
    }));
  return {
    pins,
    county,
    countyBounds: getCountyBounds(county),
    selectedPinId: null,
    userPosition: null,
    insets: { top: 0, bottom: 0 },
    colors: lightMapColors,
    fontScale: 1,
    ...overrides,
  };
}

/** Sends `command` as react-native-webview does on Android. */
export function sendCommand(page: Page, command: MapCommand) {
  return page.evaluate(
    (data) => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(command),
  );
}

/** Loads the phone's map page from a file with the network off, and records what it does. */
export async function loadMapPage(page: Page) {
  const log = { events: [] as MapEvent[], errors: [] as string[], requestUrls: [] as string[] };
  await page.context().setOffline(true);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  page.on('request', (request) => {
    if (!/^(file|blob|data):/.test(request.url())) log.requestUrls.push(request.url());
  });
  page.on('console', (message) => message.type() === 'error' && log.errors.push(message.text()));
  await page.exposeFunction('recordEvent', (json: string) => log.events.push(JSON.parse(json)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: window.recordEvent }');
  await page.goto(PAGE_URL);
  await expect.poll(() => log.events).toContainEqual({ type: 'listening' });
  return log;
}

export async function renderMapPage(page: Page, scene: MapScene) {
  const log = await loadMapPage(page);
  await sendCommand(page, { type: 'setScene', scene });
  await expect.poll(() => log.events).toContainEqual({ type: 'rendered' });
  return log;
}

/** Counts the screen's pixels whose color is exactly `hexColor`. */
export async function countPixels(page: Page, hexColor: string): Promise<number> {
  const png = await page.screenshot();
  return page.evaluate(
    async ([base64, color]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      let count = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        if (pixels.getUint32(offset) >>> 8 === color) count += 1;
      }
      return count;
    },
    [png.toString('base64'), parseInt(hexColor.slice(1), 16)] as const,
  );
}
