import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as baseTest, expect } from '@playwright/test';
import getPort from 'get-port';
import sirv from 'sirv';
import { Api } from './api.js';
import { App } from './app.js';
import { createLaunchOptions } from './browser.js';
import { APP_BUILD_DIRECTORY } from './paths.js';
import { runWithServer } from './server.js';

const browserTest = baseTest.extend<{ app: App }, { appPort: number; apiPort: number }>({
  appPort: [
    async ({}, provide) => {
      const port = await getPort();
      const staticServer = createServer(sirv(APP_BUILD_DIRECTORY, { single: true })).listen(port, '127.0.0.1');
      await once(staticServer, 'listening');
      await provide(port);
      staticServer.close();
    },
    { scope: 'worker' },
  ],

  apiPort: [async ({}, provide) => provide(await getPort()), { scope: 'worker' }],

  launchOptions: [
    ({ appPort, apiPort }, provide) => provide(createLaunchOptions(appPort, apiPort)),
    { scope: 'worker' },
  ],

  app: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new App(page));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

/** Each test has its own server and an empty database. */
export const test = browserTest.extend<{ api: Api }>({
  api: ({ apiPort }, provide) =>
    runWithServer({ port: apiPort, hasDemoData: false }, (server) => provide(new Api(server))),
});

/** The tests of one worker share a server with the demo data, so they must not change that data. */
export const demoTest = browserTest.extend<object, { api: Api }>({
  api: [
    ({ apiPort }, provide) => runWithServer({ port: apiPort, hasDemoData: true }, (server) => provide(new Api(server))),
    { scope: 'worker' },
  ],
});
