import { connect } from 'node:net';

interface Unfinished {
  path: string;
  token?: string;
  /** What the headers promise. */
  length: number;
  sent?: Buffer | string;
}

/** A request to a server on this machine, whose body never finishes. `status` is 0 if it is cut off with no reply. */
export function sendUnfinished(url: string, { path, token, length, sent = '{' }: Unfinished) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  const headers = ['host: test', `content-length: ${length}`, ...(token ? [`authorization: Bearer ${token}`] : [])];
  socket.write([`POST ${path} HTTP/1.1`, ...headers, '', ''].join('\r\n'));
  socket.write(sent);
  const closed = new Promise<0>((resolve) => socket.on('close', () => resolve(0)));
  const answered = new Promise<number>((resolve) =>
    socket.on('data', (data) => resolve(Number(String(data).split(' ')[1]))),
  );
  return { socket, closed, status: Promise.race([answered, closed]) };
}

/** Sends the requests all at once, and counts the replies by status. */
export async function tally(count: number, send: (index: number) => Promise<{ status: number | Promise<number> }>) {
  const statuses: Record<number, number> = {};
  for (const status of await Promise.all(
    Array.from({ length: count }, async (_, index) => (await send(index)).status),
  )) {
    statuses[status] = (statuses[status] ?? 0) + 1;
  }
  return statuses;
}
