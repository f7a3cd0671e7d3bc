import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Checks and adds the settings that come from the build's environment. All others are in app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the https:// address of the Mauka server, but is: ${apiUrl ?? 'unset'}`,
    );
  }

  // Android issues no push token without the google-services.json of the project that the push relay sends through.
  return { ...config, android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE } };
}
