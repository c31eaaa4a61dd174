import Constants from 'expo-constants';

/** Returns the server address that app.config.ts recorded at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  }
  return apiUrl;
}
