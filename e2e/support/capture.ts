import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { join } from 'node:path';

import { ROOT_DIRECTORY } from './environment';

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

// The default variant is first, because resizing changes a page's scroll position.
const VARIANTS = [
  { name: 'light', ...LARGE_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'dark', ...LARGE_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'small-dark', ...SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: 'small', ...SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: 'large-text', ...LARGE_PHONE, colorScheme: 'light', fontScale: 2 },
] as const;

const AUDITED_VARIANTS = ['dark', 'light'];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LAYOUT_DELAY_MS = 350;

/** Reports `previewFontScale` to the app, whose layouts depend on it. */
function setFontScale(previewFontScale: number) {
  Object.assign(window, { previewFontScale }).dispatchEvent(new Event('fontscalechange'));
}

/** Returns CSS that scales text as a phone does. Icons and text with a capped scale are skipped. */
function createTextScaleRules(scale: number) {
  const cappedSelector =
    '[data-testid="tab-bar"], [data-testid="capped-text"], [role="progressbar"]';
  const textSelector = '[dir="auto"], [dir="auto"] span, input, textarea';
  const elements = [...document.querySelectorAll<HTMLElement>(textSelector)];
  const rules = elements.map((element, index) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (/icon/i.test(fontFamily) || element.closest(cappedSelector)) return '';
    element.dataset.scaledText = String(index);
    return `[data-scaled-text="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  return rules.join('\n') || '/* no text */';
}

/** Keeps a state that a timer would end, such as a toast, for as long as its screenshots take. */
export function suspendLongTimers(page: Page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout;
    const setTimeout = (handler: TimerHandler, delayMs = 0) =>
      startTimer(handler, delayMs > 2000 ? 600_000 : delayMs);
    Object.assign(window, { setTimeout });
  });
}

/**
 * Saves screenshots/VARIANT/NAME.png for each variant, and checks WCAG 2.2 AA with axe.
 * `centeredElement` is scrolled to in each variant, because its offset differs between them.
 */
export async function captureScreen(page: Page, name: string, centeredElement?: Locator) {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  const devTools = await page.context().newCDPSession(page);
  async function applyVariant(variant: (typeof VARIANTS)[number]) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.evaluate(setFontScale, variant.fontScale);
  }

  for (const variant of VARIANTS) {
    if (variant.name !== 'light' && selectedNames?.includes(variant.name) === false) continue;
    await applyVariant(variant);
    const styleTag =
      variant.fontScale === 1
        ? null
        : await page.addStyleTag({
            content: await page.evaluate(createTextScaleRules, variant.fontScale),
          });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (centeredElement) {
      await centeredElement.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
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
  await applyVariant(VARIANTS[0]);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Waits for `text`, and captures the screen at its current scroll offset. */
export async function captureAfterText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

/** Waits for `text`, and captures the screen with it centered. */
export function captureAroundText(page: Page, text: string | RegExp, name: string) {
  return captureScreen(page, name, getVisibleText(page, text));
}
