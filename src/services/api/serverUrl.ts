import Constants from 'expo-constants';

/** A release build is given EXPO_PUBLIC_API_URL. In development the API is on the bundler's host. */
export function getServerUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}
