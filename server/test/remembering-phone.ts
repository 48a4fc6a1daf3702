import { POSITION_HEADER } from '@potty/core/rollback';
import { MINUTE } from '@potty/core/time';
import { Phone, type Method } from './api-client';
import { rollBack, takeSnapshot } from './backups';
import type { Storage } from './engines';
import { startServer } from './test-server';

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

/** Sam's family with Lee and Kim. `goBack` returns to this moment without the server being told. */
export async function familyThatCanGoBack(storage: Storage) {
  const server = await startServer(storage);
  const sam = await new RememberingPhone(server).create('Sam');
  const join = (name: string, code = sam.code) => new RememberingPhone(server).join(code, name);
  const [lee, kim, dogId] = [await join('Lee'), await join('Kim'), await sam.addDog()];
  for (const phone of [sam, lee, kim]) await phone.sync();
  const snapshot = await takeSnapshot(server.database);
  const remove = (by: Phone, whom: Phone) => by.ok('DELETE', `/members/${whom.memberId}`);
  function goBack() {
    server.clock.time += MINUTE;
    return rollBack(server.database, snapshot);
  }
  return { server, sam, lee, kim, dogId, join, remove, goBack };
}
