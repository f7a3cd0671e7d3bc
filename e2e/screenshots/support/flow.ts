import type { Page } from '@playwright/test';
import type { Api } from '../../support/api.js';
import type { App } from '../../support/app.js';
import type { test } from '../../support/fixtures.js';
import { prepareSchemeSwitching } from './capture.js';

export interface FlowContext {
  api: Api;
  app: App;
  page: Page;
  /** The prefix of the flow's screenshot file names. */
  flowName: string;
}

export type Step = (context: FlowContext) => Promise<unknown>;

/** Declares one test for each row of `flows`. */
export function declareFlows(declareTest: typeof test, flows: Record<string, Step[]>): void {
  for (const [flowName, steps] of Object.entries(flows)) {
    declareTest(flowName, async ({ api, app, page }) => {
      await prepareSchemeSwitching(page);
      await combineSteps(...steps)({ api, app, page, flowName });
    });
  }
}

export function combineSteps(...steps: Step[]): Step {
  return async (context) => {
    for (const step of steps) {
      await step(context);
    }
  };
}
