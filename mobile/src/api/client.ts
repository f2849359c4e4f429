import { type AxiosInstance, type AxiosResponse, create, isAxiosError } from 'axios';

import type { Server } from '@/device/server';

import { toApiError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

interface ClientOptions {
  token: string;
  onServerTime(serverTimeMs: number): void;
  onUnauthorized(): void;
}

/** Without `options`, the client calls the public routes. */
export function createApiClient(server: Server, options?: ClientOptions): AxiosInstance {
  const client = create({
    baseURL: server.url,
    adapter: server.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: options && { Authorization: `Bearer ${options.token}` },
    validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
  });
  client.interceptors.response.use(
    (response: AxiosResponse) => {
      const serverTimeMs = Number(response.headers['x-server-time']);
      if (serverTimeMs) options?.onServerTime(serverTimeMs);
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.response?.status === 401) options?.onUnauthorized();
      throw toApiError(error);
    },
  );
  return client;
}
