import { onTestFinished } from 'vitest';
import { TestWorld } from './test-phones';

/** A server that stops with the test, and the synced phones of Sam, the creator, and Lee. */
export async function startFamily({ time = undefined, ...options } = {}) {
  const world = await TestWorld.start(time);
  onTestFinished(() => world.stop());
  const phones = await world.family(options);
  const [sam, lee] = phones;
  return { world, phones, sam, lee, code: sam.state.membership.family.code };
}

/** The phone's entries by type, oldest first. */
export async function typesOn(phone, query = {}) {
  return (await phone.log.read(query)).map(({ type }) => type).reverse();
}

/** Holds back the reply to the phone's next request that `matches`. Resolves, once it is held, with its release. */
export function holdReply(phone, matches = (_request) => true) {
  return new Promise((held) => {
    phone.intercept = async (request, deliver) => {
      if (!matches(request)) return deliver();
      phone.intercept = null;
      const response = await deliver();
      await new Promise((release) => held(release));
      return response;
    };
  });
}

export function fillStorage(phone, isRefused = (_key) => true) {
  phone.storage.beforeWrite = (key) => {
    if (isRefused(key)) throw new Error('database or disk is full');
  };
  return () => (phone.storage.beforeWrite = () => {});
}
