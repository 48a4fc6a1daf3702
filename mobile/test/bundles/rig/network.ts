import WebSocket from 'ws';
import { BUNDLED_SERVER_URL } from '../../../../scripts/run.js';
import { inert } from './react-native-modules';

/** React Native's HTTP and WebSocket modules. The address in the bundle leads to the test's server; no other works. */
export function networkModules(app) {
  const { device } = app;
  let lastRequestId = 0;

  function pathOf(url) {
    const { host, pathname, search } = new URL(url);
    if (host !== new URL(BUNDLED_SERVER_URL).host) throw new Error(`The app called ${url}`);
    return pathname + search;
  }

  async function fetchText(method, path, headers, body) {
    if (!device.isOnline) throw new Error('The phone is offline');
    device.requests.push({ method, path, body });
    const reply = await fetch(device.serverUrl + path, { method, headers, body });
    return { status: reply.status, headers: Object.fromEntries(reply.headers), text: await reply.text() };
  }

  const { request } = app.later({
    async request(id, { method, url, headers, data }) {
      const reply = await fetchText(method, pathOf(url), headers, data?.string).catch(() => null);
      if (reply) app.emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
      if (reply) app.emit('didReceiveNetworkData', [id, reply.text]);
      app.emit('didCompleteNetworkResponse', [id, reply ? null : 'No connection', false]);
    },
  });
  const sendRequest = {
    android: (method, url, id, headers, data) => request(id, { method, url, headers, data }),
    ios(query, reportId) {
      reportId(++lastRequestId);
      request(lastRequestId, query);
    },
  };

  return {
    Networking: inert({ sendRequest: sendRequest[device.platform] }),
    WebSocketModule: inert({
      ...app.later({
        connect(url, _protocols, { headers }, id) {
          if (!device.isOnline || app.state !== 'active') return app.emit('websocketFailed', { id, message: 'Asleep' });
          const socket = new WebSocket(device.serverUrl + pathOf(url), { headers })
            .on('open', () => app.emit('websocketOpen', { id, protocol: '' }))
            .on('message', (data) => app.emit('websocketMessage', { id, type: 'text', data: String(data) }))
            .on('error', ({ message }) => app.emit('websocketFailed', { id, message }))
            .on('close', (code) => app.emit('websocketClosed', { id, code, reason: '' }));
          app.sockets.set(id, socket);
        },
        send: (text, id) => app.sockets.get(id).send(text),
        close: (_code, _reason, id) => app.sockets.get(id)?.close(),
      }),
    }),
  };
}
