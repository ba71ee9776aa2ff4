import Config from 'react-native-config';

/** `createHttpClient` validates the scheme and host. */
export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set. Copy mobile/.env.example to mobile/.env and rebuild.');
  }
  return Config.API_URL;
}
