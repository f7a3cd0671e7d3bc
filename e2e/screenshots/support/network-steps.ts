import type { Route } from '@playwright/test';
import { BROWSER_API_URL } from '../../support/browser.js';
import { combineSteps, type FlowContext, type Step } from './flow.js';
import { captureLoadingState, captureState } from './steps.js';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const SERVER_ERROR_RESPONSE = { status: 500, headers: CORS_HEADERS };

/** In `path`, `:id` stands for one segment. A later step for the same path overrides an earlier one. */
function interceptRequests(path: string, handleRoute: (route: Route, context: FlowContext) => unknown): Step {
  const urlPattern = new RegExp(`^${BROWSER_API_URL}${path.replace(':id', '[^/?]+')}(\\?|$)`);
  return (context) => context.page.route(urlPattern, (route) => handleRoute(route, context));
}

export function suspendRequests(path: string): Step {
  return interceptRequests(path, () => undefined);
}

export function failRequests(path: string): Step {
  return interceptRequests(path, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
}

export function abortRequests(path: string): Step {
  return interceptRequests(path, (route) => route.abort());
}

/** Replaces `fields` in the server's own response. */
export function overrideResponse(path: string, fields: object): Step {
  return interceptRequests(path, async (route, { api }) => {
    const response = await route.fetch({ url: route.request().url().replace(BROWSER_API_URL, api.server.url) });
    await route.fulfill({ headers: CORS_HEADERS, json: { ...(await response.json()), ...fields } });
  });
}

export const restoreNetwork: Step = ({ page }) => page.unrouteAll();

/** Applies from the next page load. Capturing a pending request in every variant can outlast the app's timeout. */
const disableRequestTimeouts: Step = ({ page }) =>
  page.addInitScript(() => void Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }));

/** Captures a screen while its request to `path` is pending, has failed and has no connection, then lets it load. */
export function captureFallbackStates(path: string, ...stepsToScreen: Step[]): Step {
  const pendingRoutes: Route[] = [];

  return combineSteps(
    disableRequestTimeouts,
    interceptRequests(path, (route) => pendingRoutes.push(route)),
    ...stepsToScreen,
    captureLoadingState,
    failRequests(path),
    () => Promise.all(pendingRoutes.map((route) => route.fulfill(SERVER_ERROR_RESPONSE))),
    captureState('failed', 'Something went wrong on our side.'),
    ({ app }) => app.disconnectNetwork(),
    captureState('offline-uncached', 'No connection'),
    restoreNetwork,
    ({ app }) => app.getText('No connection').first().waitFor({ state: 'hidden' }),
  );
}
