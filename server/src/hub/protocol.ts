/** The part of SignalR's JSON protocol that a hub needs when only the server has anything to say. */
import * as z from 'zod';

const SEPARATOR = '\u001e';
const TYPE = { invocation: 1, ping: 6, close: 7 } as const;

/** Clients send only a handshake, pings and a goodbye. */
export const MAX_MESSAGE_LENGTH = 4096;

function frame(message: object): string {
  return JSON.stringify(message) + SEPARATOR;
}

export const HANDSHAKE_ACCEPTED = frame({});
export const CHANGED = frame({ type: TYPE.invocation, target: 'changed', arguments: [] });
export const PING = frame({ type: TYPE.ping });
export const CLOSE_FOR_NOW = frame({ type: TYPE.close, allowReconnect: true });

export const handshakeRefused = (error: string): string => frame({ error });
export const closeForGood = (error: string): string => frame({ type: TYPE.close, error });

export type ClientEvent = { kind: 'handshake' | 'ping' | 'close' } | { kind: 'invalid'; reason: string };

const handshake = z.object({ protocol: z.literal('json'), version: z.literal([1, 2]) });
const message = z.object({ type: z.literal([TYPE.ping, TYPE.close]) });

/** Reads one client's stream, in which a message may span frames and a frame may hold several. */
export class MessageReader {
  private unfinished = '';
  private greeted = false;

  /** The events that `text` completes. Nothing follows an invalid one. */
  read(text: string): ClientEvent[] {
    const parts = (this.unfinished + text).split(SEPARATOR);
    this.unfinished = parts.at(-1)!;
    const events: ClientEvent[] = [];
    for (const [index, part] of parts.entries()) {
      if (part.length > MAX_MESSAGE_LENGTH) events.push({ kind: 'invalid', reason: 'The message is too long' });
      else if (index < parts.length - 1) events.push(this.interpret(part));
      if (events.at(-1)?.kind === 'invalid') break;
    }
    return events;
  }

  private interpret(text: string): ClientEvent {
    let value: unknown;
    try {
      value = JSON.parse(text);
    } catch {
      return { kind: 'invalid', reason: 'The message is not JSON' };
    }
    if (!this.greeted) {
      this.greeted = handshake.safeParse(value).success;
      return this.greeted ? { kind: 'handshake' } : { kind: 'invalid', reason: 'Start with a "json" handshake' };
    }
    const { data } = message.safeParse(value);
    if (!data) return { kind: 'invalid', reason: 'This hub accepts only ping and close messages' };
    return { kind: data.type === TYPE.ping ? 'ping' : 'close' };
  }
}
