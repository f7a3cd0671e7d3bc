import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { CONTROL_ROLES } from '../../support/app.js';

const MIN_TARGET_SIZE_PIXELS = 44;
const TARGET_ROLES = [...CONTROL_ROLES, 'textbox', 'searchbox', 'combobox'] as const;

/** Describes each serious or critical violation. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode runs in the page itself. The default opens a second page, for the sake of cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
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
