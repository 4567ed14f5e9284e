/** The built web app is served by the API itself. In development only the port differs. */
export function getServerUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const url = new URL(window.location.origin);
  url.port = process.env.EXPO_PUBLIC_API_PORT ?? url.port;
  return url.origin;
}
