import { test } from '@playwright/test';
import { join } from 'node:path';

import { darkMapColors, lightMapColors } from '../../mobile/src/theme/mapColors';
import { ROOT_DIRECTORY } from '../support/environment';
import { buildScene, renderMapPage } from '../support/mapPage';

const LABEL_FADE_MS = 600;

for (const county of ['Wake', 'Tyrrell', 'Dare'] as const) {
  for (const [variant, colors] of Object.entries({ light: lightMapColors, dark: darkMapColors })) {
    test(`the phone's map of ${county}, ${variant}`, async ({ page }) => {
      const userPosition = { lat: 35.72, lng: -78.5 };
      await renderMapPage(page, buildScene(county, { colors, userPosition }));
      await page.waitForTimeout(LABEL_FADE_MS);
      const fileName = `map-page-${county.toLowerCase()}.png`;
      await page.screenshot({ path: join(ROOT_DIRECTORY, 'screenshots', variant, fileName) });
    });
  }
}
