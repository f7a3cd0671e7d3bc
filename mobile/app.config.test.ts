import createConfig from './app.config';
import appConfig from './app.json';

it.each(['', 'http://api.mauka.example'])('refuses an EXPO_PUBLIC_API_URL of %j', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(() => createConfig({ config: appConfig.expo })).toThrow('EXPO_PUBLIC_API_URL must be the https:// address');
});

it('adds GOOGLE_SERVICES_FILE to the Android settings', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.mauka.example';
  process.env.GOOGLE_SERVICES_FILE = './google-services.json';

  const { android } = createConfig({ config: appConfig.expo });

  expect(android).toEqual({ ...appConfig.expo.android, googleServicesFile: './google-services.json' });
});
