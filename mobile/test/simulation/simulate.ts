import { createHash } from 'node:crypto';
import { DAY, SECOND } from '@potty/core/time';
import { expect } from 'vitest';
import { openDatabase } from '../../../server/src/database/open';
import { rollBack, takeBackup, takeSnapshot } from '../../../server/test/backups';
import { expectInStep, serverLog } from '../agreement';
import { translate } from '../later-server';
import { DOG, syncAll, TestPhone, TestWorld } from '../test-phones';
import { actions, choose } from './actions';
import { Ledger } from './ledger';
import { Members } from './members';
import { Network } from './network';

const NAMES = ['Sam', 'Lee', 'Ana', 'Kim', 'Joe'];
/** A type of entry and a field that these phones never write, under names that they don't know. */
const UNKNOWN_NAMES = [
  ['"no_luck"', '"zoomies"'],
  ['"imported"', '"sticker"'],
];

/** Uuids that look random and are the same on every run. */
function seededIds() {
  let count = 0;
  return () => {
    const hex = createHash('md5').update(String(count++)).digest('hex');
    return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  };
}

const isPuttingBack = ({ storage }) => [...storage.values.values()].some((text) => text.includes('"putBack":true'));

class Simulation {
  network = new Network();
  backups = [];

  constructor(world) {
    this.world = world;
    this.ledger = new Ledger(world);
    world.newId = seededIds();
    world.deliver = translate(world.deliver.bind(world), UNKNOWN_NAMES);
  }

  async setUp({ skews, history, earlyBackup }) {
    this.phones = skews.map((_, i) => Object.assign(new TestPhone(this.world), { name: NAMES[i] }));
    this.members = new Members(this.world, this.phones);
    const [creator] = this.phones;
    await creator.account.create(creator.name);
    for (const name of ['Biscuit', 'Max'])
      this.ledger.addDog(creator.name, await creator.edits.addDog({ ...DOG, name }));
    await creator.sync.now();
    if (earlyBackup) await this.backUp();
    for (const entry of await this.world.addHistory(creator, history)) this.ledger.add(creator.name, entry);
    await creator.sync.now();
    for (const phone of this.phones.slice(1))
      await phone.account.join(creator.state.membership.family.code, phone.name);
    if (!earlyBackup) await this.backUp();
    this.phones.forEach((phone, i) => {
      phone.skew = skews[i];
      this.network.connect(phone);
    });
    this.members.observe();
  }

  async play(step) {
    const phone = choose(this.phones, step.phone);
    this.world.time += SECOND;
    try {
      if (this[step.kind]) await this[step.kind](phone, step);
      else if (!phone.state.membership) await this.members.sneakIn(phone);
      else if (actions[step.kind]) await actions[step.kind](phone, step, this.ledger);
      else this.startCalls(phone, step);
    } catch (error) {
      if (!phone.isDead) throw error;
    }
    await this.network.settle();
    for (const dead of this.phones.filter(({ isDead }) => isDead)) await this.restart(dead);
    this.members.observe();
  }

  /** Starts something that needs the server, and leaves it running. */
  startCalls(phone, step) {
    this.network.fates.set(phone, [...(step.fates ?? [])]);
    this.members[step.kind](phone, step).catch(() => {});
  }

  release(_phone, { request }) {
    this.network.release(request);
  }

  dieAfter(phone, { writes }) {
    phone.dieAfter(writes);
  }

  restart(phone) {
    phone.lastTap = null;
    return phone.restart();
  }

  wait(_phone, { minutes }) {
    this.world.advance(minutes);
  }

  setClock(phone, { skew }) {
    phone.skew = skew;
  }

  async backUp() {
    if (await this.members.currentCode()) this.backups.push(await takeSnapshot(this.world.database));
  }

  /** Under a running server, which is told nothing. The backup may be of a history that was itself rolled back. */
  async rollBack(_phone, { backup }) {
    if (this.backups.length === 0) return;
    await this.ledger.beforeLoss(this.phones);
    await rollBack(this.world.database, choose(this.backups, backup));
  }

  /** As the restore command does it, after which the server knows. */
  async restore(phone, step) {
    await this.rollBack(phone, step);
    await this.world.restore(await takeBackup(this.world.database));
  }

  async loseServer() {
    await this.ledger.beforeLoss(this.phones);
    this.ledger.hasMoved = true;
    this.backups = [];
    await this.world.serve(await openDatabase({ memory: true }));
  }

  /** The network comes back, and members do only what the app asks of them: reconnect, set clocks, and press Retry. */
  async calmDown() {
    for (const phone of this.phones) phone.dieAfter(Infinity);
    await this.network.heal();
    // Lets the limit on wrong codes pass.
    this.world.advance(2);
    await syncAll(this.phones);
    for (const phone of this.phones) {
      await this.members.sync(phone).catch((error) => this.members.unwanted.has(phone) || Promise.reject(error));
    }
    await syncAll(this.phones);
    this.stayers = this.phones.filter(({ state, connection }) => state.membership && connection === 'online');
    if (this.stayers.some(({ state }) => state.clocks && state.clocks.wrong !== 'device')) {
      for (const phone of this.phones) phone.skew = 0;
    }
    for (const phone of this.stayers) if (phone.state.failures.length > 0) await phone.edits.retryFailed();
    await syncAll(this.stayers);
    if ([...this.ledger.entries.values()].some(({ wasInFuture }) => wasInFuture) && this.stayers.some(isPuttingBack)) {
      // An entry that the server once took from the future is put back when its time has come.
      this.world.time += 5 * DAY;
      await syncAll(this.stayers);
    }
    this.members.observe();
  }

  async check() {
    const server = await serverLog(this.phones[0]);
    await this.members.check(server, this.stayers);
    this.ledger.check(
      server,
      this.stayers.map(({ name }) => name),
    );
    for (const phone of this.stayers) {
      await expectInStep(phone, server);
      expect(phone.state.damage).toBe('none');
      const member = server.members.find(({ id }) => id === phone.state.membership.memberId);
      expect(member).toMatchObject({ displayName: expect.stringContaining(phone.name), removed: false });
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
