import { expect, it } from 'vitest';
import { Phone } from './api-client';
import { onBothDatabases } from './engines';
import { familyThatCanGoBack, RememberingPhone } from './remembering-phone';

onBothDatabases((newStorage) => {
  const setUp = async () => familyThatCanGoBack(await newStorage());

  it('notices a rollback however much was written since, and takes nothing from the phone that shows it', async () => {
    const { sam, lee, dogId, goBack } = await setUp();
    await sam.upload(sam.entry(dogId));
    await goBack();
    for (let i = 0; i < 5; i++) await lee.upload(lee.entry(dogId));
    const { epoch, cursor } = await lee.sync();

    const upload = await sam.call('POST', '/entries/batch', { entries: [sam.entry(dogId)] });
    expect([upload.status, upload.body.code, await sam.standing()]).toEqual([409, 'rolled_back', 'rolled_back']);
    expect(await lee.sync(cursor)).toMatchObject({ epoch, entries: [] });
    await sam.handBack();
    expect(await sam.standing()).toBe('in');
    expect((await lee.sync()).epoch).not.toBe(epoch);
  });

  it('starts one epoch for one rollback, and only for that family', async () => {
    const { server, sam, dogId, goBack } = await setUp();
    await sam.upload(sam.entry(dogId));
    const replayer = sam.copy();
    await goBack();
    const other = await new Phone(server).create('Ana');
    const before = await other.sync();
    await sam.handBack();
    const { epoch } = await sam.sync();
    await replayer.handBack();
    expect([(await sam.sync()).epoch, (await other.sync()).epoch]).toEqual([epoch, before.epoch]);
  });

  it('takes back removals, names, the creator and the code from any phone that knew', async () => {
    const { sam, lee, kim, join, remove, goBack } = await setUp();
    await remove(sam, kim);
    await sam.ok('PATCH', `/members/${sam.memberId}`, { displayName: 'Samantha' });
    await remove(sam, sam);
    const before = await lee.sync();
    await goBack();
    expect(await kim.standing()).toBe('in');

    await lee.handBack();
    expect([await kim.standing(), await sam.standing()]).toEqual(['removed', 'removed']);
    const { family, members } = await lee.sync();
    expect({ family, members }).toEqual({ family: before.family, members: before.members });
    await expect(join('Kim')).rejects.toThrow('code_not_found');
  });

  it.each(['the old code', 'a code of her own'])('puts out a removed member who came back by %s', async (way) => {
    const { sam, lee, kim, join, remove, goBack } = await setUp();
    await remove(sam, kim);
    await lee.sync();
    await goBack();
    const { code } = way === 'the old code' ? kim : await kim.ok('POST', kim.path('code'));
    const disguised = await join('Sitter', code);
    await remove(kim, kim);

    await lee.handBack();
    expect([await disguised.standing(), await lee.presentNames()]).toEqual(['unknown_member', ['Sam', 'Lee']]);
    await expect(disguised.join(code)).rejects.toThrow('code_not_found');
    // A real sitter is given the new code, and is the same member again.
    const { memberId } = disguised;
    expect((await disguised.join((await lee.sync()).family.code, 'Sitter')).memberId).toBe(memberId);
  });

  it('ends the same whether the older or the newer receipt comes first', async () => {
    for (const olderFirst of [true, false]) {
      const { sam, lee, kim, join, remove, goBack } = await setUp();
      await remove(sam, kim);
      const { code } = (await lee.sync()).family;
      await remove(sam, lee);
      const { family } = await sam.sync();
      await goBack();
      for (const phone of olderFirst ? [lee, sam] : [sam, lee]) await phone.handBack();
      expect([(await sam.sync()).family, await sam.presentNames()]).toEqual([family, ['Sam']]);
      await expect(join('Lee', code)).rejects.toThrow('code_not_found');
    }
  });

  it('changes nothing when a receipt is handed back again, though both histories made a code', async () => {
    const { server, sam, lee, join, goBack } = await setUp();
    await lee.ok('POST', lee.path('code'));
    await lee.sync();
    await goBack();
    await sam.ok('POST', sam.path('code'));
    await lee.copy().handBack();
    await join('Ana', (await sam.sync()).family.code);
    const before = await server.dump();
    await lee.handBack();
    expect(await server.dump()).toBe(before);
  });

  it('changes nothing for an old, altered or foreign receipt, or a made-up position', async () => {
    const { server, sam, lee, kim, join, remove } = await setUp();
    const stranger = await new RememberingPhone(server).create('Eve');
    await stranger.sync();
    await remove(sam, kim);
    await lee.ok('PATCH', `/members/${lee.memberId}`, { displayName: 'Leigh' });
    await join('Ana', (await sam.sync()).family.code);
    const before = await server.dump();

    for (const receipt of [kim.receipt, stranger.receipt, `AAAA${sam.receipt}`, '']) {
      await Object.assign(kim.copy(), { receipt }).handBack();
    }
    for (const position of ['', 'x', kim.position.replace(/\.[^.]*(\.[^.]*)$/, '.lost$1')]) {
      await expect(Object.assign(kim.copy(), { position }).handBack()).rejects.toThrow('403');
    }
    expect(await server.dump()).toBe(before);
  });

  it('keeps the place of a member it forgot, but lets them in only by the code', async () => {
    const { sam, join, remove, goBack } = await setUp();
    const [ana, joe] = [await join('Ana'), await join('Joe')];
    for (const phone of [ana, joe]) await phone.sync();
    await remove(sam, joe);
    const { code } = (await sam.sync()).family;
    await goBack();

    expect(await ana.standing()).toBe('rolled_back');
    for (const phone of [ana, joe]) await phone.handBack();
    expect([await ana.standing(), await joe.standing()]).toEqual(['unknown_member', 'unknown_member']);
    await sam.handBack();
    expect(await joe.standing()).toBe('removed');
    await expect(joe.join(code)).rejects.toThrow('removed');
    const { memberId } = ana;
    expect((await ana.join(code, 'Ana')).memberId).toBe(memberId);
  });

  it('keeps the author of an entry only on its own proof', async () => {
    const { sam, lee, kim, dogId, join, goBack } = await setUp();
    const ana = await join('Ana');
    const [byLee, byAna, other] = [lee.entry(dogId), ana.entry(dogId), lee.entry(dogId)];
    const saved = [...(await lee.upload(byLee, other)), ...(await ana.upload(byAna))];
    const [leeProof, otherProof, anaProof] = saved.map((result) => result.entry!.authorProof);
    await sam.sync();
    await goBack();
    await Object.assign(sam, { receipt: '' }).handBack();

    const by = (phone: Phone, displayName: string, proof?: string) => ({
      firstLoggedBy: { id: phone.memberId, displayName, proof },
    });
    const results = await sam.upload(
      { ...byLee, ...by(lee, 'Not Lee', leeProof) },
      { ...byAna, ...by(ana, 'Ana', anaProof) },
      sam.entry(dogId, by(lee, 'Lee')),
      sam.entry(dogId, by(lee, 'Lee', leeProof)),
      { ...other, ...by(kim, 'Kim', otherProof) },
    );
    expect(results.map(({ entry }) => [entry!.loggedBy, entry!.imported?.author])).toEqual([
      [lee.memberId, undefined],
      [ana.memberId, undefined],
      [sam.memberId, 'Lee'],
      [sam.memberId, 'Lee'],
      [sam.memberId, 'Kim'],
    ]);
    expect((await sam.sync()).members.map((member) => member.displayName)).toEqual(['Sam', 'Lee', 'Kim', 'Ana']);
  });

  it('still tells a removed member so after the family has ended', async () => {
    const { sam, lee, kim, remove } = await setUp();
    await remove(sam, kim);
    for (const phone of [lee, sam]) await remove(phone, phone);
    expect(await kim.standing()).toBe('removed');
  });
});
