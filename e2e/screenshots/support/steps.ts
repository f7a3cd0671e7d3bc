import { expect } from '@playwright/test';
import type { ControlName } from '../../support/app.js';
import { captureVariants } from './capture.js';
import type { Step } from './flow.js';

export function openAccount(email: string): Step {
  return async ({ api, app }) => app.openAs(await api.signIn(email));
}

/** Taps the first match of each name in turn. */
export function tapControls(...names: ControlName[]): Step {
  return async ({ app }) => {
    for (const name of names) {
      await app.getControl(name).first().tap();
    }
  };
}

export function fillField(label: string, text: string): Step {
  return ({ app }) => app.getField(label).fill(text);
}

/** Captures the page once it shows `expectedText` and no skeleton. */
export function captureState(stateName: string, expectedText: string | RegExp, { scrollsToText = false } = {}): Step {
  return async ({ app, page, flowName }) => {
    const textLocator = app.getText(expectedText).first();
    await expect(textLocator).toBeVisible();
    await expect(app.getLoadingIndicator()).toHaveCount(0);
    await captureVariants(page, `${flowName}--${stateName}`, scrollsToText ? textLocator : undefined);
  };
}

export const captureLoadingState: Step = async ({ app, page, flowName }) => {
  await expect(app.getLoadingIndicator()).toBeVisible();
  await captureVariants(page, `${flowName}--loading`);
};

/** Leaves the app offline. */
export const captureOfflineState: Step = async (context) => {
  await context.app.disconnectNetwork();
  await captureState('offline', "You're offline.")(context);
};
