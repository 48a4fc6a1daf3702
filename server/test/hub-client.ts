import { once } from 'node:events';
import { HttpTransportType, HubConnectionBuilder, LogLevel } from '@microsoft/signalr';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { Phone } from './api-client';
import { endpointAt } from './server-process';

const HANDSHAKE = '{"protocol":"json","version":1}\u001e';

/** The client that the app uses. */
export async function connectSignalR(url: string, token: string, { skipNegotiation = true } = {}) {
  const connection = new HubConnectionBuilder()
    .withUrl(`${url}/hub`, {
      accessTokenFactory: () => token,
      skipNegotiation,
      transport: skipNegotiation ? HttpTransportType.WebSockets : undefined,
    })
    .withAutomaticReconnect([60_000])
    .configureLogging(LogLevel.None)
    .build();
  const client = { connection, changes: 0 };
  connection.on('changed', () => void client.changes++);
  onTestFinished(() => connection.stop());
  await connection.start();
  return client;
}

/** A bare socket, opened as a browser opens it. */
export async function openSocket(url: string, token: string, options?: WebSocket.ClientOptions) {
  const { ticket } = await new Phone(endpointAt(url), token).ok('POST', '/hub/ticket');
  return openSocketWith(url, ticket, options);
}

export async function openSocketWith(url: string, ticket: string, options?: WebSocket.ClientOptions) {
  const socket = new WebSocket(`${url}/hub?access_token=${ticket}`, options);
  const messages: Record<string, unknown>[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data).slice(0, -1))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return {
    socket,
    messages,
    closed,
    async greet() {
      socket.send(HANDSHAKE);
      await once(socket, 'message');
      return this;
    },
  };
}
