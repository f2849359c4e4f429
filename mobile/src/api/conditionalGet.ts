import type { QueryFunctionContext } from '@tanstack/react-query';
import type { AxiosInstance, AxiosResponse } from 'axios';

/** Query data with its ETag. Set `etag` to null whenever `body` is changed locally. */
export interface Tagged<Body> {
  etag: string | null;
  body: Body;
}

export function toTagged<Body>(response: AxiosResponse<Body>): Tagged<Body> {
  const etag: unknown = response.headers.etag;
  return { etag: typeof etag === 'string' ? etag : null, body: response.data };
}

/** A query function that sends If-None-Match and keeps the cached data on a 304. */
export async function getIfChanged<Body>(
  api: AxiosInstance,
  { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
  path: string,
  params?: object,
): Promise<Tagged<Body>> {
  const cached = client.getQueryData<Tagged<Body>>(queryKey);
  const response = await api.get<Body>(path, {
    params,
    headers: { 'If-None-Match': cached?.etag ?? undefined },
  });
  if (response.status === 304 && cached) return cached;
  return toTagged(response);
}
