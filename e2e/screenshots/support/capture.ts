import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { PHONE_VIEWPORT } from '../../support/browser.js';
import { SCREENSHOTS_DIRECTORY } from '../../support/paths.js';
import { CONTRAST_RULE_ID, findAxeViolations, findSmallControls } from './accessibility.js';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const STABLE_FRAME_COUNT = 4;

/** Each differs from the previous one in one setting. The first is the one in which a flow runs. */
const VARIANTS = [
  { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
  { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'dark' },
  { viewport: SMALL_PHONE_VIEWPORT, colorScheme: 'light' },
] as const;

/**
 * Chromium skips a media query's change event if `matches` is read first, which a render during the switch does, and
 * the app then keeps its scheme. Reading `matches` from a second list leaves the event of the first one pending.
 */
export async function prepareSchemeSwitching(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const createQueryList = window.matchMedia.bind(window);
    window.matchMedia = (query) => {
      const readableList = createQueryList(query);
      return Object.defineProperty(createQueryList(query), 'matches', { get: () => readableList.matches });
    };
  });
}

/** Saves the page in every variant. The assertions are soft, so a violation does not cost the later screenshots. */
export async function captureVariants(page: Page, fileName: string, scrollTarget?: Locator): Promise<void> {
  for (const variant of VARIANTS) {
    const { viewport, colorScheme } = variant;
    const filePath = `${viewport.width}x${viewport.height}-${colorScheme}/${fileName}.png`;
    await applyVariant(page, variant);
    if (scrollTarget) {
      await scrollTarget.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await page.evaluate(waitForStableLayout, STABLE_FRAME_COUNT);
      await scrollTarget.scrollIntoViewIfNeeded();
      await expect.soft(scrollTarget, `scroll target in ${filePath}`).toBeInViewport();
    }
    await page.screenshot({ path: join(SCREENSHOTS_DIRECTORY, filePath) });

    if (viewport === PHONE_VIEWPORT) {
      // The dark scheme changes only colours.
      const ruleIds = colorScheme === 'dark' ? [CONTRAST_RULE_ID] : undefined;
      expect.soft(await findAxeViolations(page, ruleIds), `axe violations in ${filePath}`).toEqual([]);
    }
    if (colorScheme === 'light') {
      expect.soft(await findSmallControls(page), `small controls in ${filePath}`).toEqual([]);
    }
  }

  await applyVariant(page, VARIANTS[0]);
}

async function applyVariant(page: Page, { viewport, colorScheme }: (typeof VARIANTS)[number]): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(waitForStableLayout, STABLE_FRAME_COUNT);
}

/** Runs in the page. Lists and sheets measure themselves over several frames after a resize. */
async function waitForStableLayout(requiredFrameCount: number): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document, { attributes: true, childList: true, subtree: true });

  while (stableFrameCount < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}
