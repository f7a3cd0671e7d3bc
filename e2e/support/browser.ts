import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const HOSTNAME = 'mauka.test';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const APP_URL = `http://${HOSTNAME}:8081`;
/** The app's dev entry calls port 3000 of the page's host. Only the browser can resolve this address. */
export const BROWSER_API_URL = `http://${HOSTNAME}:3000`;
export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried: ${commands.join(', ')}). Add it to PATH, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** Maps `APP_URL` and `BROWSER_API_URL` to loopback ports. No other host resolves. */
export function createLaunchOptions(appPort: number, apiPort: number): LaunchOptions {
  const resolverRules = [
    `MAP ${new URL(APP_URL).host} 127.0.0.1:${appPort}`,
    `MAP ${new URL(BROWSER_API_URL).host} 127.0.0.1:${apiPort}`,
    'MAP * ~NOTFOUND',
  ];
  return {
    executablePath: findChromium(),
    // Without --disable-gpu, headless Chromium emulates a GPU, which is slower than drawing directly.
    args: [`--host-resolver-rules=${resolverRules.join(',')}`, '--no-proxy-server', '--disable-gpu'],
  };
}
