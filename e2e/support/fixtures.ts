import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import getPort from 'get-port';
import sirv from 'sirv';
import { Api } from './api.js';
import { App } from './app.js';
import { createLaunchOptions } from './browser.js';
import { APP_BUILD_DIRECTORY } from './paths.js';
import { runWithServer, type Server, truncateTables } from './server.js';

// Each worker is a process of its own, and so has its own ports.
const appPort = await getPort();
const apiPort = await getPort();

/** Each test starts from an empty database. */
export const test = baseTest.extend<{ api: Api; app: App }, { hasDemoData: boolean; server: Server }>({
  hasDemoData: [false, { scope: 'worker' }],

  server: [
    ({ hasDemoData }, provide) => runWithServer({ port: apiPort, hasDemoData }, provide),
    // With a timeout of its own, the start-up does not count against the worker's first test.
    { scope: 'worker', timeout: 180_000 },
  ],

  launchOptions: [
    async ({ launchOptions }, provide) => {
      const appServer = createServer(sirv(APP_BUILD_DIRECTORY, { single: true })).listen(appPort, '127.0.0.1');
      await once(appServer, 'listening');
      await provide({ ...launchOptions, ...createLaunchOptions(appPort, apiPort) });
      appServer.close();
    },
    { scope: 'worker' },
  ],

  api: async ({ hasDemoData, server }, provide) => {
    if (!hasDemoData) {
      await truncateTables(server);
    }
    await provide(new Api(server));
  },

  app: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new App(page));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

/** The tests of one worker share the demo data, so they must not change it. */
export const demoTest = test.extend({ hasDemoData: [true, { scope: 'worker' }] });
