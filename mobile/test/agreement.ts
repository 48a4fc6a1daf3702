/** Checks that a phone agrees with the server, and with itself. */
import { latestTaps } from '@potty/core/entry-rows';
import { FEED_LENGTH } from '@potty/core/limits';
import { compareText, newestFirst } from '@potty/core/order';
import { expect } from 'vitest';
import { dogState } from '../../core/test/dog-state-of';
import { ApiClient } from '../src/lib/api/api-client';

const byId = (records) => [...records].sort((a, b) => compareText(a.id, b.id));

/** The family as the server has it, read without the phone's log or sync. Entries and dogs are the live ones. */
export async function serverLog({ world, token }) {
  const api = new ApiClient((request) => world.deliver(request), token);
  const first = await api.changesSince(null);
  const entries = new Map();
  for (let page = first; page; page = page.hasMore && (await api.changesSince(page.cursor))) {
    for (const { familyId, ...entry } of page.entries) entries.set(entry.id, entry);
  }
  return {
    members: first.members,
    dogs: byId(first.dogs.filter((dog) => dog.deletedAt === null)),
    spots: byId(first.spots),
    entries: [...entries.values()].filter((entry) => !entry.deleted).sort(newestFirst),
  };
}

/** Home's snapshot and the counts take short cuts, which must give what a full read gives. */
export async function expectShortCutsRight(phone) {
  const entries = await phone.log.read();
  const { dogs, states, recent } = phone.state;
  expect(states).toEqual(Object.fromEntries(dogs.map(({ id }) => [id, dogState(entries, id)])));
  const feeds = dogs.flatMap(({ id }) =>
    latestTaps(
      entries.filter((entry) => entry.dogId === id),
      FEED_LENGTH,
    ).flat(),
  );
  expect(recent).toEqual(feeds.sort(newestFirst));
  const outside = entries.filter(({ outcome }) => outcome === 'outside').length;
  const accidents = {};
  for (const { spotId } of entries) if (spotId) accidents[spotId] = (accidents[spotId] ?? 0) + 1;
  expect(await phone.log.count()).toEqual({ entries: entries.length, outside, accidents });
}

const asText = (entry) =>
  Object.keys(entry)
    .sort()
    .map((key) => `${key}=${JSON.stringify(entry[key])}`)
    .join(' ');

export async function expectInStep(phone, server = undefined) {
  server ??= await serverLog(phone);
  const synced = server.entries.map((entry) => ({ ...entry, syncState: 'synced', syncError: null }));
  // Compared as text, which is many times quicker for long logs.
  expect((await phone.log.read()).map(asText)).toEqual(synced.map(asText));
  const { dogs, spots, hasPending, failures } = phone.state;
  expect({ dogs: byId(dogs), spots: byId(spots), hasPending, failures, connection: phone.connection }).toEqual({
    dogs: server.dogs,
    spots: server.spots,
    hasPending: false,
    failures: [],
    connection: 'online',
  });
  await expectShortCutsRight(phone);
}
