import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** Method and path, as in "GET /plans/1". */
  route: string;
  params: Record<string, string>;
  query: any;
  body: any;
  headers: Record<string, unknown>;
}

/** A handler returns one of these, or the body of a 200 response. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
    readonly headers: Record<string, string> = {},
  ) {}
}

export const createErrorResponse = (status: number, code: string, fields?: object) =>
  new FakeResponse(status, { code, message: code, fields });

type Handler = (request: FakeRequest) => unknown;

function createFakeSocket(url: string) {
  const socket = {
    url,
    sentMessages: [] as string[],
    isClosed: false,
    onopen: null as null | (() => void),
    onmessage: null as null | ((event: { data: string }) => void),
    onclose: null as null | ((event: { code: number }) => void),
    send: (message: string) => void socket.sentMessages.push(message),
    close: () => void (socket.isClosed = true),
  };
  return socket;
}

export function createFakeServer(network: { isOnline: boolean }) {
  const handlers: { pattern: RegExp; handler: Handler }[] = [];
  const requests: FakeRequest[] = [];
  const sockets: ReturnType<typeof createFakeSocket>[] = [];

  async function httpAdapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!network.isOnline) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const match = handlers.findLast(({ pattern }) => pattern.test(route));
    const request = {
      route,
      params: match?.pattern.exec(route)?.groups ?? {},
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const result = match ? await match.handler(request) : createErrorResponse(404, 'not_found');
    const { status, body, headers } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    const data = body instanceof ArrayBuffer ? body : JSON.stringify(body);
    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, null, response);
  }

  return {
    url: 'https://api.example.com',
    httpAdapter,
    requests,
    sockets,
    /** Registers a handler for a route such as "GET /plans/:id". The latest match is used. */
    handle(route: string, handler: Handler) {
      const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
      handlers.push({ pattern, handler });
    },
    getRequests: (routePrefix: string) =>
      requests.filter(({ route }) => route.startsWith(routePrefix)),
    openSocket(url: string) {
      sockets.push(createFakeSocket(url));
      return sockets.at(-1) as unknown as WebSocket;
    },
  };
}
