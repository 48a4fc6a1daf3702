import { buildServer } from '../../server/src/app';
import { openDatabase } from '../../server/src/database/open';
import { root } from '../../scripts/run.js';

/** The real server and the web build, on an in-memory database, with a clock and outages that a test controls. */
export class TestServer {
  clockOffset = 0;
  /** Answers in the server's place when it returns a reply: `(request) => ({ status, body })`, or never with 'hang'. */
  intercept = null;
  /** Requests wait for this. */
  gate = Promise.resolve();
  port = 0;
  webRoot = `${root}dist/web`;

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  now = () => Date.now() + this.clockOffset;

  /** After `stop`, it comes back on the same port. Pass a database to swap it. */
  async start(database = this.database) {
    this.database = database ?? (await openDatabase({ memory: true }));
    this.app = await buildServer({ database: this.database, now: this.now, webRoot: this.webRoot });
    const [handle] = this.app.server.listeners('request');
    this.app.server.removeAllListeners('request').on('request', async (request, response) => {
      await this.gate;
      const reply = this.intercept?.(request);
      if (!reply) return handle(request, response);
      if (reply === 'hang') return;
      response.writeHead(reply.status, { 'content-type': 'application/json' }).end(JSON.stringify(reply.body));
    });
    await this.app.listen({ host: '127.0.0.1', port: this.port });
    this.port = this.app.server.address().port;
  }

  async stop() {
    const closing = this.app.close();
    this.app.server.closeAllConnections();
    await closing;
  }

  async call(token, method, url, payload) {
    const reply = await this.app.inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } });
    if (reply.statusCode >= 300) throw new Error(`${method} ${url}: ${reply.statusCode} ${reply.body}`);
    return reply.body ? reply.json() : undefined;
  }
}
