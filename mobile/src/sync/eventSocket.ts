import * as z from 'zod/mini';

import type { Server } from '@/device/server';

import { getRetryDelayMs } from './backoff';

interface SocketOptions {
  server: Server;
  token: string;
  /** Called on every connection. Events sent before it were missed. */
  onReady(): void;
  /** `status` is absent for a deleted plan. */
  onPlanEvent(event: { planId: string; status?: string }): void;
  onUnauthorized(): void;
}

const CLOSE_CODE_UNAUTHORIZED = 4401;
const CONNECTION_TIMEOUT_MS = 20_000;
// The server sends a heartbeat every 30 s. A mobile network can drop a socket without closing it.
const IDLE_TIMEOUT_MS = 75_000;

const messageSchema = z.object({
  type: z.string(),
  planId: z.optional(z.string()),
  status: z.optional(z.string()),
});

/** Receives the account's live events, and reconnects with backoff until it is closed. */
export class EventSocket {
  isReady = false;
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly options: SocketOptions) {}

  open(): void {
    if (this.socket) return;
    const { server, token } = this.options;
    const socket = server.openSocket(`${server.url.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = ({ code }) => {
      this.scheduleReconnection();
      if (code === CLOSE_CODE_UNAUTHORIZED) this.options.onUnauthorized();
    };
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnection(), CONNECTION_TIMEOUT_MS);
  }

  close(): void {
    clearTimeout(this.timer);
    this.isReady = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private handleMessage(data: string): void {
    this.setTimer(() => this.scheduleReconnection(), IDLE_TIMEOUT_MS);
    const { type, planId, status } = messageSchema.parse(JSON.parse(data));
    if (type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
      this.options.onReady();
    } else if (planId) {
      this.options.onPlanEvent({ planId, status });
    }
  }

  private scheduleReconnection(): void {
    this.close();
    this.failureCount += 1;
    this.setTimer(() => this.open(), getRetryDelayMs(this.failureCount));
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
