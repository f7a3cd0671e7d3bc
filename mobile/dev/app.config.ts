import type { ExpoConfig } from 'expo/config';
import appConfig from '../app.json';

const { name, slug, scheme, version } = appConfig.expo;

/** Expo Go and the browser ignore the native settings of the real configuration. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/logo.png' },
};

export default config;
