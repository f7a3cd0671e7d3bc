import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { CONTROL_ROLES } from '../../support/app.js';

export const CONTRAST_RULE_ID = 'color-contrast';

const MIN_TARGET_SIZE_PIXELS = 44;
const TARGET_ROLES = [...CONTROL_ROLES, 'textbox', 'searchbox', 'combobox'] as const;

/** Describes each serious or critical violation of `ruleIds`, or of every rule by default. */
export async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // Legacy mode runs in the page itself. The default opens a second page, for the sake of cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    // react-native-web's ScrollView takes no keyboard focus. A native one scrolls by touch and screen-reader gesture.
    .disableRules('scrollable-region-focusable')
    .analyze();

  const descriptions: string[] = [];
  for (const { id, nodes } of violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')) {
    for (const { target, html, failureSummary } of nodes) {
      if (id !== CONTRAST_RULE_ID || !(await page.evaluate(isInDimmedControl, target.join()))) {
        descriptions.push(`${id}: ${html} ${failureSummary}`);
      }
    }
  }
  return descriptions;
}

/**
 * Runs in the page. WCAG exempts an unavailable control from the contrast rule, and axe detects one by aria-disabled.
 * react-native-web's Pressable drops that attribute from a control that still takes taps, as one dimmed offline does.
 */
function isInDimmedControl(selector: string): boolean {
  const control = document.querySelector(selector)?.closest('button');
  return control ? getComputedStyle(control).opacity !== '1' : false;
}

export function findSmallControls(page: Page): Promise<string[]> {
  return TARGET_ROLES.map((role) => page.getByRole(role))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (control) => `${control.ariaLabel ?? control.innerText}: ${control.offsetWidth} × ${control.offsetHeight}`,
          ),
      MIN_TARGET_SIZE_PIXELS,
    );
}
