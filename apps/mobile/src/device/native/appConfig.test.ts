import type { ConfigContext } from 'expo/config';

import createConfig from '../../../app.config';

function configureRelease(apiUrl: string) {
  jest.replaceProperty(process.env, 'NODE_ENV', 'production');
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  return createConfig({ config: {} } as ConfigContext);
}

test('a release build records an HTTPS server address', () => {
  expect(configureRelease('https://miyar.example').extra).toEqual({
    apiUrl: 'https://miyar.example',
  });
});

test.each(['', 'http://miyar.example'])(
  'a release build rejects the server address "%s"',
  (apiUrl) => {
    expect(() => configureRelease(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
  }
);
