/** Returns the address that the build was given in `EXPO_PUBLIC_API_URL`. */
export function getProductionApiBaseUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) {
    throw new Error('EXPO_PUBLIC_API_URL must be set for a production build');
  }
  return url.replace(/\/+$/, '');
}
