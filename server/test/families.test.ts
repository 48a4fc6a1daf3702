import { randomUUID } from 'node:crypto';
import { inviteLink } from '@potty/core/code';
import { expect, it } from 'vitest';
import { household, iso, Phone } from './api-client';
import { onBothDatabases } from './engines';
import { START, startServer } from './test-server';

onBothDatabases((newStorage) => {
  const start = async () => startServer(await newStorage());

  it('creates a family with a code, its creator and four spots', async () => {
    const sam = new Phone(await start());
    const { family, member, serverTime } = await sam.ok('POST', '/families', { displayName: '  Sam ' });
    expect(family).toMatchObject({ code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/), createdBy: member.id });
    expect(member).toMatchObject({ displayName: 'Sam', familyId: family.id, joinedAt: iso(START), removed: false });
    expect(serverTime).toBe(iso(START));
    const spots = (await sam.sync()).spots.map((spot) => spot.name);
    expect(spots).toEqual(['Living room', 'Bedroom', 'Entryway', 'Kitchen']);
  });

  it('joins by a code as people type or paste it', async () => {
    const server = await start();
    const sam = await new Phone(server).create();
    const spaced = `${sam.code.slice(0, 3)} - ${sam.code.slice(3)}`.toLowerCase();
    await new Phone(server).join(spaced, 'Lee');
    await new Phone(server).join(inviteLink('https://potty.example.com', sam.code), '👩‍👧 さくら');
    expect((await sam.sync()).members.map((member) => member.displayName)).toEqual(['Sam', 'Lee', '👩‍👧 さくら']);
  });

  it('gives the same membership to a repeat, also after the code has changed', async () => {
    const server = await start();
    const { sam, lee } = await household(server);
    await sam.ok('POST', sam.path('code'));
    const before = await server.dump();
    expect((await new Phone(server, sam.token).create()).memberId).toBe(sam.memberId);
    expect((await new Phone(server, lee.token.toUpperCase()).join(lee.code)).memberId).toBe(lee.memberId);
    expect(await server.dump()).toBe(before);
  });

  it('makes one membership of repeats that arrive together', async () => {
    const server = await start();
    const fourTimes = (enter: (phone: Phone) => Promise<Phone>, token = randomUUID()) =>
      Promise.all([1, 2, 3, 4].map(() => enter(new Phone(server, token))));
    const sams = await fourTimes((phone) => phone.create());
    const lees = await fourTimes((phone) => phone.join(sams[0]!.code));
    expect(new Set([...sams, ...lees].map((phone) => phone.memberId)).size).toBe(2);
    expect(await server.database.queries.selectFrom('families').select('id').execute()).toHaveLength(1);
  });

  it("refuses a member's join of another family", async () => {
    const server = await start();
    const [sam, kim] = [await new Phone(server).create(), await new Phone(server).create('Kim')];
    const reply = await sam.call('POST', '/families/join', { code: kim.code, displayName: 'Sam' });
    expect(reply).toMatchObject({ status: 409, body: { code: 'already_member' } });
    expect((await kim.sync()).members).toHaveLength(1);
  });

  it('lets any member replace the code, after which only the new one works', async () => {
    const server = await start();
    const { sam, lee } = await household(server);
    const { cursor } = await sam.sync();
    const { code } = await lee.ok('POST', lee.path('code'));
    expect((await sam.sync(cursor)).family.code).toBe(code);
    const stale = await new Phone(server).call('POST', '/families/join', { code: sam.code, displayName: 'Kim' });
    expect(stale).toMatchObject({ status: 404, body: { message: 'Code not found' } });
    expect((await new Phone(server).join(code)).familyId).toBe(sam.familyId);
  });

  it('renames oneself only', async () => {
    const { sam, lee } = await household(await start());
    const { cursor } = await sam.sync();
    expect((await sam.call('PATCH', `/members/${lee.memberId}`, { displayName: 'X' })).status).toBe(403);
    expect((await lee.call('PATCH', `/members/${lee.memberId}`, { displayName: ' ' })).status).toBe(400);
    const renamed = await lee.ok('PATCH', `/members/${lee.memberId}`, { displayName: 'Leigh' });
    expect(renamed.displayName).toBe('Leigh');
    expect((await sam.sync(cursor)).members).toEqual([renamed]);
  });

  it('lets only the creator remove a member, which changes the code once and keeps their entries', async () => {
    const { sam, lee, dogId } = await household(await start());
    await lee.upload(lee.entry(dogId));
    expect((await lee.call('DELETE', `/members/${sam.memberId}`)).status).toBe(403);
    expect((await sam.call('DELETE', `/members/${lee.memberId}`)).status).toBe(204);

    const after = await sam.sync();
    expect(after.family.code).not.toBe(sam.code);
    expect(after.members[1]).toMatchObject({ id: lee.memberId, displayName: 'Lee', removed: true });
    expect(after.entries).toMatchObject([{ loggedBy: lee.memberId }]);
    expect((await sam.call('DELETE', `/members/${lee.memberId}`)).status).toBe(204);
    expect(await sam.sync()).toEqual(after);
  });

  it('passes the role to the longest-standing member when the creator leaves', async () => {
    const server = await start();
    const { sam, lee } = await household(server);
    const kim = await new Phone(server).join(sam.code, 'Kim');
    server.clock.time -= 1000;
    await new Phone(server).join(sam.code, 'Ana');
    await lee.ok('DELETE', `/members/${lee.memberId}`);
    await sam.ok('DELETE', `/members/${sam.memberId}`);
    expect((await kim.sync()).family).toMatchObject({ createdBy: kim.memberId, code: sam.code });
  });

  it("deletes all of a family's data, and only that, when the last members leave together", async () => {
    const server = await start();
    await household(server);
    const before = await server.dump();
    const { sam, lee, dogId } = await household(server);
    const second = await sam.addDog('Maple');
    await sam.upload(sam.entry(dogId), sam.entry(second));
    await sam.ok('DELETE', sam.path(`dogs/${second}`));
    await Promise.all([sam, lee].map((phone) => phone.ok('DELETE', `/members/${phone.memberId}`)));
    expect(await server.dump()).toBe(before);
    expect(await sam.call('GET', '/sync')).toMatchObject({ status: 401, body: { code: 'removed' } });
  });
});
