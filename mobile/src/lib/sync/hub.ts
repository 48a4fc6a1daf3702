import { HttpTransportType, HubConnectionBuilder, HubConnectionState, LogLevel } from '@microsoft/signalr';
import { backOff } from './back-off';

export interface Hub {
  isConnected(): boolean;
  /** Skips the wait before the next try, for when the network or the app has just come back. */
  connectNow(): void;
  close(): void;
}

/**
 * Stays connected to the family's live events through any outage. The library's own reconnecting gives up, and never
 * retries a first attempt. `onNews` is also called on connecting and on losing the connection: events are not
 * replayed, and a closed socket may mean that the member was removed.
 */
export function connectHub(serverUrl: string, newTicket: () => Promise<string>, onNews: () => void): Hub {
  const connection = new HubConnectionBuilder()
    .withUrl(`${serverUrl}/hub`, {
      accessTokenFactory: newTicket,
      transport: HttpTransportType.WebSockets,
      skipNegotiation: true,
      withCredentials: false,
    })
    .configureLogging(LogLevel.None)
    .build();
  let failures = 0;
  let closed = false;
  let retry: ReturnType<typeof setTimeout> | null = null;

  function connectLater(): void {
    if (!closed) retry = setTimeout(connect, backOff(failures++));
  }

  function connect(): void {
    if (retry) clearTimeout(retry);
    retry = null;
    connection.start().then(() => {
      failures = 0;
      onNews();
    }, connectLater);
  }

  connection.on('changed', onNews);
  connection.onclose(() => {
    if (!closed) onNews();
    connectLater();
  });
  connect();

  return {
    isConnected: () => connection.state === HubConnectionState.Connected,
    connectNow: () => void (retry && connect()),
    close() {
      closed = true;
      if (retry) clearTimeout(retry);
      retry = null;
      void connection.stop();
    },
  };
}
