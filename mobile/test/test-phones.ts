/** The app's real log and sync, on memory, against the real server on an in-memory database. */
import { randomUUID } from 'node:crypto';
import { MAX_BATCH_ENTRIES } from '@potty/core/limits';
import { POSITION_HEADER } from '@potty/core/rollback';
import { MINUTE } from '@potty/core/time';
import { buildServer } from '../../server/src/app';
import { openDatabase } from '../../server/src/database/open';
import { openBackup } from '../../server/test/backups';
import { ApiClient } from '../src/lib/api/api-client';
import { createPhone } from '../src/lib/phone';

export const DOG = { name: 'Biscuit', birthDate: null, color: '#147AA3' };
const HISTORY_TYPES = ['wake', 'pee', 'meal', 'water', 'poop', 'walk', 'nap_start', 'nap_end', 'crate_in', 'crate_out'];

class MemoryStorage {
  values = new Map();
  /** Called before each write; throw to refuse it. */
  beforeWrite = () => {};
  reads = [];

  async open() {
    return [...this.values.keys()];
  }

  async read(keys) {
    this.reads.push(...keys);
    return keys.map((key) => this.values.get(key) ?? null);
  }

  async write(writes) {
    for (const [key, value] of writes) {
      this.beforeWrite(key, value);
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
    }
  }
}

/** One device. `log`, `taps`, `edits`, `sync` and `account` are those of the app as last started on it. */
export class TestPhone {
  storage = new MemoryStorage();
  token = null;
  /** How far the device's clock is ahead of the server's. */
  skew = 0;
  /** The stand-in's modes: 'online', 'offline', 'refuse', 'lose-reply' or 'repeat'. */
  network = 'online';
  /** Replaces the network altogether: `(request, deliver) => response`. For delays and stray answers. */
  intercept = null;

  constructor(world) {
    this.world = world;
    this.clock = { now: () => world.time + this.skew, uptime: () => world.time };
    this.start();
  }

  get state() {
    return this.log.store.getState();
  }

  get connection() {
    return this.sync.store.getState().connection;
  }

  /** Starts the app afresh on what is in storage. The one before it is dead: it can neither write nor call. */
  start() {
    const life = (this.life = {});
    this.writesLeft = Infinity;
    const alive =
      (work) =>
      async (...args) => {
        if (this.life !== life) throw new Error('The app was killed');
        return work(...args);
      };
    const { storage } = this;
    const phone = createPhone({
      storage: {
        open: alive(() => storage.open()),
        read: alive((keys) => storage.read(keys)),
        write: alive(async (writes) => {
          const allowed = writes.slice(0, this.writesLeft);
          this.writesLeft -= allowed.length;
          if (allowed.length < writes.length) this.life = null;
          await storage.write(allowed);
          if (allowed.length < writes.length) throw new Error('The app was killed');
        }),
      },
      identity: {
        read: alive(() => this.token),
        write: alive((token) => void (this.token = token)),
        forget: alive(() => void (this.token = null)),
      },
      transport: alive((request) => this.send(request)),
      clock: this.clock,
      newId: () => this.world.newId(),
    });
    Object.assign(this, phone);
  }

  /** The app is killed when it tries to write one value more than this. */
  dieAfter(writes) {
    this.writesLeft = writes;
  }

  get isDead() {
    return this.life === null;
  }

  async restart() {
    this.start();
    await this.log.open();
  }

  async send(request) {
    const deliver = () => this.world.deliver(request);
    if (this.intercept) return this.intercept(request, deliver);
    const { network } = this;
    if (network === 'offline') throw new Error('No network');
    if (network === 'refuse' && request.method !== 'GET') {
      return { status: 400, body: { code: 'invalid', message: 'Refused by the stand-in' } };
    }
    if (network === 'repeat') await deliver();
    const response = await deliver();
    if (network === 'lose-reply') throw new Error('The reply was lost');
    return response;
  }

  dogId(name = this.state.dogs[0].name) {
    return this.state.dogs.find((dog) => dog.name === name).id;
  }

  /** A tap for the first dog, or for `dog` by name. */
  tap(action, { dog, ...request } = {}) {
    return this.taps.tap({ action, dogIds: [this.dogId(dog)], ...request });
  }
}

export class TestWorld {
  newId = randomUUID;

  /** The clock stands still until a test changes `time`. */
  static async start(time = Date.parse('2026-06-10T10:00:00Z')) {
    const world = new TestWorld();
    world.time = new Date(time).getTime();
    await world.serve(await openDatabase({ memory: true }));
    return world;
  }

  /** Replaces the server by one on `database`. */
  async serve(database) {
    await this.stop();
    this.database = database;
    this.app = await buildServer({ database, now: () => this.time });
  }

  async restore(backup) {
    await this.serve(await openBackup(backup));
  }

  async stop() {
    await this.app?.close();
    await this.database?.close();
  }

  advance(minutes) {
    this.time += minutes * 60_000;
  }

  async deliver({ method, path, token, position = '', body }) {
    const headers = { authorization: `Bearer ${token}`, [POSITION_HEADER]: position };
    const reply = await this.app.inject({ method, url: path, headers, payload: body });
    const { 'retry-after': retryAfter, [POSITION_HEADER]: newPosition } = reply.headers;
    return { status: reply.statusCode, body: reply.body && reply.json(), retryAfter, position: newPosition };
  }

  /** Puts past entries on the server in the name of the phone's member, ten of each dog in turn. */
  async addHistory({ state: { dogs }, token }, count, { until = this.time, gap = 30 * MINUTE } = {}) {
    const entries = Array.from({ length: count }, (_, i) => {
      const type = HISTORY_TYPES[i % HISTORY_TYPES.length];
      const occurredAt = until - (count - i) * gap;
      const outcome = type === 'pee' || type === 'poop' ? 'outside' : 'none';
      const dogId = dogs[Math.floor(i / HISTORY_TYPES.length) % dogs.length].id;
      return { id: this.newId(), dogId, type, outcome, occurredAt, updatedAt: occurredAt };
    });
    const api = new ApiClient((request) => this.deliver(request), token);
    for (let i = 0; i < count; i += MAX_BATCH_ENTRIES) await api.saveEntries(entries.slice(i, i + MAX_BATCH_ENTRIES));
    return entries;
  }

  /** One synced phone for each member, the first being the creator's. */
  async family({ members = ['Sam', 'Lee'], dogs = ['Biscuit'] } = {}) {
    const phones = members.map(() => new TestPhone(this));
    const [creator, ...others] = phones;
    await creator.account.create(members[0]);
    for (const name of dogs) await creator.edits.addDog({ ...DOG, name });
    await creator.sync.now();
    for (const [i, phone] of others.entries()) {
      await phone.account.join(creator.state.membership.family.code, members[i + 1]);
    }
    await syncAll(phones);
    return phones;
  }
}

/** Twice round, so that everyone has what everyone sent. */
export async function syncAll(phones) {
  for (const phone of [...phones, ...phones]) await phone.sync.now();
}
