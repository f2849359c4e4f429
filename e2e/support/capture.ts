import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './environment';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

// The last variant is the default configuration, so the page is left as it was found.
const VARIANTS = [
  { name: 'small-dark', viewport: SMALL_PHONE, colorScheme: 'dark', textScale: 1 },
  { name: 'small', viewport: SMALL_PHONE, colorScheme: 'light', textScale: 1 },
  { name: 'large-text', viewport: LARGE_PHONE, colorScheme: 'light', textScale: 2 },
  { name: 'dark', viewport: LARGE_PHONE, colorScheme: 'dark', textScale: 1 },
  { name: 'light', viewport: LARGE_PHONE, colorScheme: 'light', textScale: 1 },
] as const;

const AUDITED_VARIANTS = ['dark', 'light'];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LAYOUT_DELAY_MS = 350;

/** Scales text as a phone's text-size setting does. Icons and tab labels do not scale. */
function scaleText(scale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  const rules = elements.map((element, index) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (/icon/i.test(fontFamily) || element.closest('[data-testid="tab-bar"]')) return '';
    element.dataset.scaledText = String(index);
    return `[data-scaled-text="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  return rules.join('\n') || '/* no text */';
}

/** Saves screenshots/VARIANT/NAME.png for each variant, and checks WCAG 2.2 AA with axe. */
export async function captureScreen(page: Page, name: string) {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  for (const variant of VARIANTS) {
    if (variant.name !== 'light' && selectedNames?.includes(variant.name) === false) continue;
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    const styleTag =
      variant.textScale === 1
        ? null
        : await page.addStyleTag({ content: await page.evaluate(scaleText, variant.textScale) });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: join(ROOT_DIRECTORY, 'screenshots', variant.name, `${name}.png`),
    });
    await styleTag?.evaluate((element) => (element as Element).remove());
    if (AUDITED_VARIANTS.includes(variant.name)) {
      const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
      );
      expect.soft(findings, `${name} (${variant.name})`).toEqual([]);
    }
  }
}
