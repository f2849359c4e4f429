import type { AxiosAdapter } from 'axios';
import Constants from 'expo-constants';

/** The address of the API and the transports that reach it. */
export interface Server {
  url: string;
  /** Defaults to axios's own transport. */
  httpAdapter?: AxiosAdapter;
  openSocket(url: string): WebSocket;
}

const DEV_API_PORT = 8000;

function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  // hostUri is set only when the bundle comes from `expo start`, whose machine also runs the API.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri && !configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https address, got ${configuredUrl}`);
  }
  if (configuredUrl) return configuredUrl;
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEV_API_PORT}`;
}

export function createNativeServer(): Server {
  return { url: getApiUrl(), openSocket: (url) => new WebSocket(url) };
}
