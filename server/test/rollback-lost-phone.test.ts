/** A rollback lets a lost phone in again until a phone that knows better connects. It must keep nothing of that. */
import { expect, it } from 'vitest';
import type { Phone } from './api-client';
import { onBothDatabases } from './engines';
import { familyThatCanGoBack, RememberingPhone } from './remembering-phone';

const newLink = async (phone: Phone): Promise<string> => (await phone.ok('POST', '/recovery-link')).secret;
const passRole = (from: Phone, to: Phone) => from.ok('PUT', from.path('creator'), { memberId: to.memberId });

async function recover({ server, memberId, familyId }: Phone, secret: string) {
  const phone = Object.assign(new RememberingPhone(server), { memberId, familyId });
  await phone.ok('POST', '/families/recover', { secret });
  await phone.sync();
  return phone;
}

onBothDatabases((newStorage) => {
  const setUp = async () => familyThatCanGoBack(await newStorage());
  type Family = Awaited<ReturnType<typeof setUp>>;

  /** Each puts Sam's first phone out, and returns the creator's phone. */
  const waysOut = {
    'a recovery link': async ({ sam }: Family) => recover(sam, await newLink(sam)),
    async 'a new creator'({ sam, lee, remove }: Family) {
      await passRole(sam, lee);
      await remove(lee, sam);
      return lee;
    },
  };

  /** What its finder does after the rollback. Each returns the phones that the finder then has. */
  const misdeeds = {
    async 'removes the others'({ sam, lee, kim, remove }: Family) {
      for (const other of [lee, kim]) await remove(sam, other);
      return [sam];
    },
    'moves to another phone': async ({ sam }: Family) => [sam, await recover(sam, await newLink(sam))],
    async 'gives the role away'({ sam, kim }: Family) {
      await passRole(sam, kim);
      return [sam];
    },
    async 'takes over under another name'({ sam, lee, kim, join, remove }: Family) {
      const disguised = await join('Sitter');
      await passRole(sam, disguised);
      for (const other of [sam, lee, kim]) await remove(disguised, other);
      return [sam, disguised];
    },
  };

  for (const [way, putOut] of Object.entries(waysOut)) {
    it.each(Object.entries(misdeeds))(`a phone put out by ${way} gains nothing if it %s`, async (_name, misdeed) => {
      const family = await setUp();
      const creator = await putOut(family);
      const names = await creator.presentNames();
      await family.goBack();
      const intruders = await misdeed(family);
      for (const intruder of intruders) await intruder.standing();

      async function expectUndoneAfter(phones: RememberingPhone[]) {
        for (const phone of phones) await phone.handBack();
        expect(await creator.presentNames()).toEqual(names);
        expect((await creator.sync()).family.createdBy).toBe(creator.memberId);
        for (const intruder of intruders) expect(await intruder.standing()).not.toBe('in');
      }
      await expectUndoneAfter([creator, ...intruders]);
      // Now the intruders' receipts tell of a lost history too.
      await family.goBack();
      await expectUndoneAfter([...intruders, creator, ...intruders]);
    });
  }

  it('a link that had been replaced lets nobody in for good', async () => {
    const { sam, goBack } = await setUp();
    const leaked = await newLink(sam);
    await sam.sync();
    const withLeakedLink = sam.copy();
    const current = await newLink(sam);
    await sam.sync();
    await goBack();
    await withLeakedLink.handBack();
    const finder = await recover(sam, leaked);

    await sam.handBack();
    expect([await sam.standing(), await finder.standing()]).toEqual(['in', 'removed']);
    await expect(recover(sam, leaked)).rejects.toThrow('link_not_found');
    await recover(sam, current);
  });
});
