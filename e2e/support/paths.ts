import { join } from 'node:path';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'mobile');
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');
export const SCREENSHOTS_DIRECTORY = join(ROOT_DIRECTORY, 'screenshots');

// `npm run dev` neither reads nor writes these two.
export const APP_BUILD_DIRECTORY = join(MOBILE_DIRECTORY, 'dev/dist/e2e');
export const SERVER_BUILD_DIRECTORY = join(SERVER_DIRECTORY, 'dist-dev/e2e');
