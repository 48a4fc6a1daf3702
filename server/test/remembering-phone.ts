import { POSITION_HEADER } from '@potty/core/rollback';
import { Phone, type Method } from './api-client';

/** Keeps its position and receipt, as the app does. */
export class RememberingPhone extends Phone {
  position = '';
  receipt = '';

  override async call(method: Method, url: string, body?: unknown) {
    const headers = {
      authorization: `Bearer ${this.token}`,
      'content-type': 'application/json',
      [POSITION_HEADER]: this.position,
    };
    const reply = await this.server.send({ method, url, headers, body: JSON.stringify(body) });
    this.position = reply.body.position ?? this.position;
    this.receipt = reply.body.receipt ?? this.receipt;
    return reply;
  }

  handBack() {
    return this.ok('POST', '/families/receipt', { receipt: this.receipt });
  }

  /** `in`, or the code of the error that a sync gets. */
  async standing(): Promise<string> {
    return (await this.call('GET', '/sync')).body.code ?? 'in';
  }

  async presentNames() {
    return (await this.sync()).members.filter((member) => !member.removed).map((member) => member.displayName);
  }

  /** The same phone as it is now, to use again later. */
  copy(): this {
    return Object.assign(new RememberingPhone(this.server, this.token), this);
  }
}
