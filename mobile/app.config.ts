import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Refuses to build the production app without its server's address. The settings themselves are in app.json. */
export default function validateConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the https:// address of the Mauka server, but is: ${apiUrl ?? 'unset'}`,
    );
  }
  return config;
}
