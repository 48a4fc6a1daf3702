import { expect, test } from 'vitest';
import { openDatabase } from '../../../../server/src/database/open';
import { expectInStep } from '../../../test/agreement';
import { syncAll, TestPhone } from '../../../test/test-phones';
import { holdReply, startFamily, typesOn } from '../../../test/test-world';

function expectErased(phone) {
  expect([phone.token, phone.storage.values.size]).toEqual([null, 0]);
  expect(phone.state).toMatchObject({ membership: null, dogs: [], recent: [], waiting: 0 });
}

function reinstall(phone) {
  phone.storage.values.clear();
  return phone.restart();
}

test('the token is not the member id, and is nowhere in the log', async () => {
  const { sam } = await startFamily();
  await sam.tap('meal');
  expect(sam.token).toHaveLength(36);
  expect([...sam.storage.values.values()].join()).not.toContain(sam.token);
});

test('a join whose reply was lost can be repeated, and makes one member', async () => {
  const { world, sam, code } = await startFamily();
  const ana = new TestPhone(world);
  await expect(ana.account.join('ZZZZZZ', 'Ana')).rejects.toMatchObject({ status: 404 });
  ana.network = 'lose-reply';
  await expect(ana.account.join(code, 'Ana')).rejects.toThrow("Can't reach the server");
  ana.network = 'online';
  await ana.account.join(code.toLowerCase(), 'Ana');
  expect(ana.state).toMatchObject({ hasSynced: true, dogs: [{ name: 'Biscuit' }] });
  await sam.sync.now();
  expect(sam.state.members.map(({ displayName }) => displayName)).toEqual(['Sam', 'Lee', 'Ana']);
});

test("removal erases the phone and changes the code, and the member's entries keep their name", async () => {
  const { phones, sam, lee, code } = await startFamily();
  await lee.tap('meal');
  await syncAll(phones);
  const { token } = lee;
  await sam.account.removeMember(lee.state.membership.memberId);
  await lee.sync.now();
  expect(lee.connection).toBe('removed');
  expectErased(lee);
  const author = sam.state.members.find(({ id }) => id === sam.state.recent[0].loggedBy);
  expect(author).toMatchObject({ displayName: 'Lee', removed: true });
  await expect(lee.account.join(code, 'Lee')).rejects.toMatchObject({ status: 404 });
  await lee.account.join(sam.state.membership.family.code, 'Lee');
  expect(lee.token).not.toBe(token);
  await expectInStep(lee);
});

/** The network lasts for one more request. */
function dropAfterNextCall(phone) {
  phone.intercept = (_request, deliver) => {
    Object.assign(phone, { intercept: null, network: 'offline' });
    return deliver();
  };
}

test('a change to the family says that it was made when the network drops just after it', async () => {
  const { phones, sam, lee } = await startFamily();
  dropAfterNextCall(sam);
  await expect(sam.account.rename('Samira')).rejects.toThrow('The server made this change');
  await expect(sam.account.rename('Sammy')).rejects.toThrow("Can't reach the server");
  sam.network = 'online';
  await syncAll(phones);
  expect(lee.state.members.find(({ id }) => id === sam.state.membership.memberId).displayName).toBe('Samira');
});

test('a new recovery link reaches the member when the network drops just after it was made', async () => {
  const { world, sam } = await startFamily();
  const { memberId } = sam.state.membership;
  dropAfterNextCall(sam);
  const secret = await sam.account.newRecoverySecret();
  const newPhone = new TestPhone(world);
  await newPhone.account.recover(secret);
  expect(newPhone.state.membership.memberId).toBe(memberId);
});

test('an erase that the app dies in is finished by the next launch', async () => {
  const { sam, lee } = await startFamily();
  await lee.tap('meal');
  await sam.account.removeMember(lee.state.membership.memberId);
  lee.dieAfter(2);
  await expect(lee.sync.now()).rejects.toThrow();
  await lee.restart();
  expectErased(lee);
});

test('leaving uploads first, or counts what would be lost, and hands on the role of creator', async () => {
  const { sam, lee } = await startFamily();
  await sam.tap('both_outside');
  sam.network = 'offline';
  expect(await sam.account.prepareToLeave()).toBe(1);
  await expect(sam.account.leave()).rejects.toThrow("Can't reach the server");
  sam.network = 'online';
  expect(await sam.account.prepareToLeave()).toBe(0);
  await sam.account.leave();
  expectErased(sam);
  await lee.sync.now();
  expect(lee.state.recent).toHaveLength(2);
  expect(lee.state.membership.family.createdBy).toBe(lee.state.membership.memberId);
});

test.each([[['Sam', 'Lee']], [['Sam']]])(
  'leaving %j is no removal, though a sync hears of it first',
  async (members) => {
    const { sam } = await startFamily({ members });
    const shown = [];
    sam.sync.store.subscribe(({ connection }) => shown.push(connection));
    const held = holdReply(sam);
    const leaving = sam.account.leave();
    const release = await held;
    await sam.sync.now();
    release();
    await leaving;
    expectErased(sam);
    expect(shown).toEqual([]);
  },
);

test('a reply that arrives after leaving brings nothing back', async () => {
  const { sam, lee } = await startFamily();
  await sam.tap('meal');
  await sam.sync.now();
  const held = holdReply(lee);
  const run = lee.sync.now();
  const release = await held;
  await lee.account.leave();
  release();
  await run;
  expectErased(lee);
  expect(lee.connection).toBe('online');
});

test('a token that outlives a reinstall resumes its membership', async () => {
  const { lee } = await startFamily();
  await lee.tap('meal');
  await lee.sync.now();
  const { membership } = lee.state;
  await reinstall(lee);
  await lee.account.resume();
  expect(lee.state).toMatchObject({ membership, recent: [{ type: 'meal' }] });
});

test("a removed member's token that outlives a reinstall does not stop a new family", async () => {
  const { sam, lee } = await startFamily();
  await sam.account.removeMember(lee.state.membership.memberId);
  await reinstall(lee);
  await Promise.all([lee.account.resume(), lee.account.create('Lee')]);
  expect(lee.state.members).toMatchObject([{ displayName: 'Lee' }]);
  await expectInStep(lee);
});

test('a token that cannot be read is never replaced', async () => {
  const { sam, code } = await startFamily();
  const { token, identity } = sam;
  const { read } = identity;
  identity.read = () => Promise.reject(new Error('The keychain is locked'));
  await sam.tap('meal');
  await expect(sam.sync.now()).rejects.toThrow('locked');
  await expect(sam.account.join(code, 'Sam')).rejects.toThrow('locked');
  expect([sam.token, sam.connection, sam.state.waiting]).toEqual([token, 'offline', 1]);
  identity.read = read;
  await sam.sync.now();
  await expectInStep(sam);
});

test('a log that came to a new phone without its token is kept through a wrong code', async () => {
  const { phones, sam, lee, code } = await startFamily();
  await lee.tap('meal');
  lee.token = null;
  await lee.sync.now();
  expect(lee.connection).toBe('needs-code');
  await expect(lee.account.join('ZZZZZZ', 'Lee')).rejects.toMatchObject({ status: 404 });
  await lee.sync.now();
  expect([lee.connection, lee.state.waiting]).toEqual(['needs-code', 1]);
  await lee.account.join(code, 'Lee');
  await syncAll(phones);
  expect(await typesOn(sam)).toEqual(['meal']);
});

test('another server at the address keeps the log until the member starts over', async () => {
  const { world, sam } = await startFamily();
  await sam.tap('meal');
  await world.serve(await openDatabase({ memory: true }));
  await sam.sync.now();
  expect([sam.connection, sam.state.waiting, await typesOn(sam)]).toEqual(['other-server', 1, ['meal']]);
  await sam.account.startOver();
  expectErased(sam);
  await sam.account.create('Sam');
  await expectInStep(sam);
});
