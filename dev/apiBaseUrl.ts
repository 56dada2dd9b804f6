import Constants from 'expo-constants';

declare global {
  /** The Chromium tests set it, so that one export works with any server. */
  var previewApiBaseUrl: string | undefined;
}

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** The API runs on the computer that serves the bundle, so a phone needs no setting. */
export function getDevApiBaseUrl(): string {
  const host =
    Constants.expoConfig?.hostUri?.split(':')[0] ??
    globalThis.location.hostname;
  return globalThis.previewApiBaseUrl ?? `http://${host}:${API_PORT}`;
}
