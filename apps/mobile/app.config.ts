import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the server's address to app.json. A release build accepts only an HTTPS address. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, got "${apiUrl}"`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
