import { SECOND } from '@potty/core/time';
import type { WebSocket } from 'ws';
import type { Caller } from '../http/auth';
import {
  CHANGED,
  CLOSE_FOR_NOW,
  closeForGood,
  HANDSHAKE_ACCEPTED,
  handshakeRefused,
  MessageReader,
  PING,
} from './protocol';

export interface HubTimings {
  handshakeTimeout: number;
  /** SignalR clients give up on a server that is silent for 30 seconds. */
  pingInterval: number;
}

export const DEFAULT_TIMINGS: HubTimings = { handshakeTimeout: 10 * SECOND, pingInterval: 15 * SECOND };
const MAX_UNANSWERED_PINGS = 2;
const GOODBYE_TIMEOUT = SECOND;

/** One phone's socket, from the handshake to the goodbye. */
export class Connection {
  private readonly reader = new MessageReader();
  private state: 'greeting' | 'open' | 'closing' = 'greeting';
  private unansweredPings = 0;
  /** The one deadline of the current state. */
  private timer: NodeJS.Timeout;

  constructor(
    private readonly socket: WebSocket,
    readonly caller: Caller,
    private readonly timings: HubTimings,
  ) {
    this.timer = setTimeout(() => this.refuse('The handshake took too long'), timings.handshakeTimeout);
    socket.on('message', (data) => this.receive(String(data)));
    socket.on('pong', () => (this.unansweredPings = 0));
    socket.on('close', () => {
      this.state = 'closing';
      clearTimeout(this.timer);
    });
  }

  /** Before the handshake there is no need: phones sync after every connect. */
  sendChanged(): void {
    if (this.state === 'open') this.socket.send(CHANGED);
  }

  /** Closes, and tells the client not to come back by itself. */
  refuse(reason: string): void {
    this.close(this.state === 'open' ? closeForGood(reason) : handshakeRefused(reason));
  }

  closeForNow(): void {
    this.close(this.state === 'open' ? CLOSE_FOR_NOW : undefined);
  }

  private close(goodbye?: string): void {
    if (this.state === 'closing') return;
    this.state = 'closing';
    if (goodbye) this.socket.send(goodbye);
    this.socket.close(1000);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.socket.terminate(), GOODBYE_TIMEOUT);
  }

  private receive(text: string): void {
    if (this.state === 'closing') return;
    for (const event of this.reader.read(text)) {
      if (event.kind === 'handshake') this.open();
      else if (event.kind === 'invalid') this.refuse(event.reason);
      else if (event.kind === 'close') this.close();
    }
  }

  private open(): void {
    this.state = 'open';
    this.socket.send(HANDSHAKE_ACCEPTED);
    clearTimeout(this.timer);
    this.timer = setInterval(() => this.ping(), this.timings.pingInterval);
  }

  /** A browser slows a hidden tab's timers but still answers the WebSocket's own ping, so that one shows life. */
  private ping(): void {
    if (this.unansweredPings++ >= MAX_UNANSWERED_PINGS) return this.socket.terminate();
    this.socket.send(PING);
    this.socket.ping();
  }
}
