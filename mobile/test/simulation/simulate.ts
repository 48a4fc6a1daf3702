import { createHash } from 'node:crypto';
import { SECOND } from '@potty/core/time';
import { expect } from 'vitest';
import { takeBackup } from '../../../server/test/backups';
import { expectInStep, serverLog } from '../agreement';
import { DOG, syncAll, TestPhone, TestWorld } from '../test-phones';
import { actions } from './actions';
import { Ledger } from './ledger';
import { Network } from './network';

const NAMES = ['Sam', 'Lee', 'Ana', 'Kim', 'Joe'];

/** Uuids that look random and are the same on every run. */
function seededIds() {
  let count = 0;
  return () => {
    const hex = createHash('md5').update(String(count++)).digest('hex');
    return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  };
}

class Simulation {
  ledger = new Ledger();
  network = new Network();

  constructor(world) {
    this.world = world;
    world.newId = seededIds();
  }

  async setUp({ skews, history, earlyBackup }) {
    this.phones = skews.map((_, i) => Object.assign(new TestPhone(this.world), { name: NAMES[i] }));
    const [creator] = this.phones;
    await creator.account.create(creator.name);
    this.code = creator.state.membership.family.code;
    for (const name of ['Biscuit', 'Max']) this.ledger.addedDogs.add((await creator.edits.addDog({ ...DOG, name })).id);
    await creator.sync.now();
    if (earlyBackup) await this.backUp();
    for (const entry of await this.world.addHistory(creator, history)) this.ledger.add(creator.name, entry);
    await creator.sync.now();
    for (const phone of this.phones.slice(1)) await phone.account.join(this.code, phone.name);
    if (!earlyBackup) await this.backUp();
    this.phones.forEach((phone, i) => {
      phone.skew = skews[i];
      this.network.connect(phone);
    });
  }

  async play(step) {
    const phone = this.phones[step.phone % this.phones.length];
    this.world.time += SECOND;
    try {
      await (actions[step.kind] ? actions[step.kind](phone, step, this.ledger) : this[step.kind](phone, step));
    } catch (error) {
      if (!phone.isDead) throw error;
    }
    await this.network.settle();
    for (const dead of this.phones.filter(({ isDead }) => isDead)) await this.restart(dead);
  }

  /** Starts a sync and leaves it running. A member who is asked for the code gives it. */
  sync(phone, { fates }) {
    this.network.fates.set(phone, [...fates]);
    const run = phone.connection === 'needs-code' ? phone.account.join(this.code, phone.name) : phone.sync.now();
    run.catch(() => {});
  }

  release(_phone, { request }) {
    this.network.release(request);
  }

  dieAfter(phone, { writes }) {
    phone.dieAfter(writes);
  }

  restart(phone) {
    phone.receipt = null;
    return phone.restart();
  }

  wait(_phone, { minutes }) {
    this.world.advance(minutes);
  }

  setClock(phone, { skew }) {
    phone.skew = skew;
  }

  async backUp() {
    this.backup = await takeBackup(this.world.database);
  }

  restore() {
    return this.world.restore(this.backup);
  }

  /** The network comes back, and members do only what the app asks of them: give the code, set clocks, and press Retry. */
  async calmDown() {
    for (const phone of this.phones) phone.dieAfter(Infinity);
    await this.network.heal();
    for (const phone of this.phones) {
      await phone.sync.now();
      if (phone.connection === 'needs-code') await phone.account.join(this.code, phone.name);
    }
    if (this.phones.some(({ state }) => state.clocks && state.clocks.wrong !== 'device')) {
      for (const phone of this.phones) phone.skew = 0;
    }
    for (const phone of this.phones) if (phone.state.failures.length > 0) await phone.edits.retryFailed();
    await syncAll(this.phones);
  }

  async check() {
    const server = await serverLog(this.phones[0]);
    this.ledger.check(server);
    for (const phone of this.phones) {
      await expectInStep(phone, server);
      expect(phone.state.damage).toBe('none');
      const member = server.members.find(({ id }) => id === phone.state.membership.memberId);
      expect(member).toMatchObject({ displayName: phone.name, removed: false });
      await phone.restart();
      await expectInStep(phone, server);
    }
  }
}

/** Plays one run from `anyRun`, and throws if anything was lost, doubled or left behind. */
export async function simulate(run) {
  const world = await TestWorld.start();
  try {
    const simulation = new Simulation(world);
    await simulation.setUp(run);
    for (const step of run.steps) await simulation.play(step);
    await simulation.calmDown();
    await simulation.check();
  } finally {
    await world.stop();
  }
}
