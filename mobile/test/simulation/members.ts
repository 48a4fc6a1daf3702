import { expect } from 'vitest';
import { choose } from './actions';

const isCutOff = (phone) => ['needs-code', 'other-server'].includes(phone.connection);
/** Each rename counts a member's name up: "Sam", "Sam 1", "Sam 2". */
const countIn = (displayName) => Number(displayName.split(' ')[1] ?? 0);

/** What members do about who is in the family, and what each phone has seen of it. */
export class Members {
  /** The phones whose members the creator asked to remove. Nobody tells them a new code. */
  unwanted = new Set();
  /** By phone: the tokens with which its removed member tried to come back. */
  disguises = new Map();
  /** By phone: the codes that it saw, in order, who it saw removed, and the highest count it saw in each name. */
  seen = new Map();
  owners = new Map();
  renames = 0;

  constructor(world, phones) {
    this.world = world;
    this.phones = phones;
    for (const phone of phones) this.seen.set(phone, { codes: [], removed: new Set(), nameCounts: new Map() });
  }

  observe() {
    for (const phone of this.phones) this.owners.set(phone.state.membership?.memberId, phone);
    for (const phone of this.phones.filter(({ state }) => state.firstSyncDone)) {
      const { codes, removed, nameCounts } = this.seen.get(phone);
      const { membership, members } = phone.state;
      phone.lastToken = phone.token;
      if (codes.at(-1) !== membership.family.code) codes.push(membership.family.code);
      for (const { id, displayName, removedBy } of members) {
        if (removedBy) removed.add(this.owners.get(id));
        nameCounts.set(id, Math.max(nameCounts.get(id) ?? 0, countIn(displayName)));
      }
    }
  }

  async currentCode() {
    return (await this.world.database.queries.selectFrom('families').select('code').executeTakeFirst())?.code;
  }

  /** Does what the app asks. If the server has no family, the creator's phone is the one that brings the log. */
  async sync(phone) {
    if (!isCutOff(phone)) return phone.sync.now();
    const name = phone.chosenName ?? phone.name;
    const code = this.unwanted.has(phone) ? phone.state.membership.family.code : await this.currentCode();
    phone.hasRejoined = true;
    if (code) await phone.account.join(code, name);
    else if (phone === this.phones[0]) await phone.account.create(name);
  }

  rename(phone) {
    phone.chosenName = `${phone.name} ${++this.renames}`;
    return phone.account.rename(phone.chosenName);
  }

  newCode(phone) {
    return phone.account.regenerateCode();
  }

  async remove(creator, { member }) {
    const phone = choose(this.phones.slice(1), member);
    if (this.unwanted.has(phone)) return;
    this.unwanted.add(phone);
    await creator.account.removeMember(phone.state.membership.memberId);
  }

  /** A member whose phone was cleared tries the last code that they saw, under another name. */
  async sneakIn(phone) {
    const [token, code] = [this.world.newId(), this.seen.get(phone).codes.at(-1)];
    this.disguises.set(phone, [...(this.disguises.get(phone) ?? []), token]);
    await this.world.deliver({ method: 'POST', path: '/families/join', token, body: { code, displayName: 'Sitter' } });
  }

  /** What any phone that is still in has seen must hold on the server. */
  async check(server, stayers) {
    const faults = this.phones
      .filter((phone) => !stayers.includes(phone) && !this.unwanted.has(phone))
      .map(({ name }) => `${name} is out, but was never removed`);
    const code = await this.currentCode();
    for (const { codes, removed, nameCounts } of stayers.map((phone) => this.seen.get(phone))) {
      if (codes.slice(0, -1).includes(code)) faults.push('a replaced code works again');
      for (const phone of removed) if (await this.hasAccess(phone)) faults.push(`${phone.name} was removed, but is in`);
      for (const { id, displayName } of server.members) {
        // Joining again gives a name too, and that request may arrive late.
        const isJudged = stayers.includes(this.owners.get(id)) && !this.owners.get(id).hasRejoined;
        if (isJudged && countIn(displayName) < nameCounts.get(id)) faults.push(`the name ${displayName} came back`);
      }
    }
    expect(faults).toEqual([]);
  }

  async hasAccess(phone) {
    for (const token of [phone.lastToken, ...(this.disguises.get(phone) ?? [])]) {
      if ((await this.world.deliver({ method: 'GET', path: '/sync', token })).status !== 401) return true;
    }
    return false;
  }
}
