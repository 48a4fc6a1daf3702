import type { Phone } from './api-client';

/** Uploads batches of three from several loops at once, until stopped or until the server is gone. */
export function keepWriting(phone: Phone, dogId: string) {
  const batches: { ids: string[]; acknowledged: boolean }[] = [];
  let stopped = false;
  async function loop() {
    while (!stopped) {
      const entries = [1, 2, 3].map(() => phone.entry(dogId));
      const batch = { ids: entries.map((entry) => entry.id), acknowledged: false };
      batches.push(batch);
      batch.acknowledged = (await phone.upload(...entries)).every((result) => result.status === 'saved');
    }
  }
  const loops = Promise.allSettled([loop(), loop(), loop(), loop()]);
  return {
    batches,
    acknowledged: () => batches.filter((batch) => batch.acknowledged).flatMap((batch) => batch.ids),
    /** Resolves to the errors that ended loops early. */
    async stop() {
      stopped = true;
      return (await loops).flatMap((loop) => (loop.status === 'rejected' ? [loop.reason] : []));
    },
  };
}
