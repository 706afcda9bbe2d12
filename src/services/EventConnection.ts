import { REQUEST_TIMEOUT_MS } from '../api/ApiClient';
import type { ClientMessage, ServerMessage } from '../api/generated';
import { zServerMessage } from '../api/generated/zod.gen';
import { SECOND_MS } from '../domain/durations';
import type { EventSocket, OpenEventSocket } from './EventSocket';
import { RetryTimer } from './RetryTimer';

/** The server sends a heartbeat every 30 seconds. */
export const IDLE_TIMEOUT_MS = 75 * SECOND_MS;

export interface EventConnectionListeners {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  /** Called before each attempt to replace a lost or refused socket. */
  onRetry(): void;
}

/** Returns null for a message that this version of the app does not know. */
function parseMessage(text: string): ServerMessage | null {
  try {
    return zServerMessage.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** A socket to `/events` that reconnects with backoff until `disconnect`. */
export class EventConnection {
  private socket: EventSocket | null = null;
  private isOpen = false;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private readonly retryTimer = new RetryTimer();

  constructor(
    private readonly url: string,
    private readonly openSocket: OpenEventSocket,
    private readonly listeners: EventConnectionListeners,
  ) {}

  connect(): void {
    // A socket can still emit events after it has been replaced.
    const isCurrent = (): boolean => this.socket === socket;
    const socket = this.openSocket(this.url, {
      onOpen: () => isCurrent() && this.handleOpen(),
      onMessage: (text) => isCurrent() && this.handleText(text),
      onClose: () => isCurrent() && this.scheduleReconnection(),
    });
    this.socket = socket;
    this.restartTimeout(REQUEST_TIMEOUT_MS);
  }

  disconnect(): void {
    this.closeSocket();
    this.retryTimer.reset();
  }

  /** Drops `message` unless the socket is open. */
  send(message: ClientMessage): void {
    if (this.isOpen) {
      this.socket?.send(JSON.stringify(message));
    }
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.listeners.onOpen();
  }

  private handleText(text: string): void {
    this.retryTimer.reset();
    this.restartTimeout(IDLE_TIMEOUT_MS);
    const message = parseMessage(text);
    if (message !== null) {
      this.listeners.onMessage(message);
    }
  }

  private restartTimeout(timeoutMs: number): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => this.scheduleReconnection(), timeoutMs);
  }

  private scheduleReconnection(): void {
    this.closeSocket();
    this.retryTimer.schedule(() => {
      this.listeners.onRetry();
      this.connect();
    });
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    this.isOpen = false;
    clearTimeout(this.timeoutId);
    socket?.close();
  }
}
