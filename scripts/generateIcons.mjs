// Renders the app icons and the splash image in mobile/assets from mobile/assets/source/mark.svg.
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

const ASSET_DIRECTORY = join(import.meta.dirname, '../mobile/assets');
const IMAGE_SIZE = 1024;
const SKY = '#1BA3E3';

// Android crops an adaptive icon to as little as a circle of 61% of its width.
const IMAGES = [
  { name: 'icon', markWidth: '60%', background: SKY },
  { name: 'adaptive-foreground', markWidth: '42%' },
  { name: 'adaptive-monochrome', markWidth: '42%', css: '.sun { fill: #FFFFFF }' },
  { name: 'splash', markWidth: '66%', css: '.steps { fill: #4FC3F7 }' },
];

const mark = await readFile(join(ASSET_DIRECTORY, 'source/mark.svg'), 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
});
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

for (const { name, markWidth, background = 'none', css = '' } of IMAGES) {
  await page.setContent(`<!DOCTYPE html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${markWidth} }
      ${css}
    </style>
    ${mark}`);
  await page.screenshot({
    path: join(ASSET_DIRECTORY, `${name}.png`),
    omitBackground: background === 'none',
  });
}
await browser.close();
