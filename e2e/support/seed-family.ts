import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const DOG_COLORS = ['#147AA3', '#8659C4', '#BC5514', '#35804F', '#C4407F'];

/** A family made through the API of a `TestServer`. */
export async function seedFamily(server, { members = ['Sam'], dogs = ['Biscuit'] } = {}) {
  const tokens = members.map(() => randomUUID());
  const { family } = await server.call(tokens[0], 'POST', '/families', { displayName: members[0] });
  for (const [i, displayName] of members.entries()) {
    if (i > 0) await server.call(tokens[i], 'POST', '/families/join', { code: family.code, displayName });
  }
  const dogIds = dogs.map(() => randomUUID());
  for (const [i, name] of dogs.entries()) {
    const time = new Date(server.now() - 1000 + i).toISOString();
    const dog = { name, color: DOG_COLORS[i % DOG_COLORS.length], createdAt: time, updatedAt: time };
    await server.call(tokens[0], 'PUT', `/families/${family.id}/dogs/${dogIds[i]}`, dog);
  }
  const { spots } = await server.call(tokens[0], 'GET', '/sync');

  /** Uploads `{ type, at, dog = 0, by = 0, spot, note, imported }` entries; naming a spot makes one an accident. */
  const addEntries = async (entries) => {
    for (const [member, token] of tokens.entries()) {
      const uploads = entries
        .filter(({ by = 0 }) => by === member)
        .map(({ type, at, dog = 0, spot, note, imported }) => ({
          id: randomUUID(),
          dogId: dogIds[dog],
          type,
          outcome: spot ? 'accident' : ['pee', 'poop'].includes(type) ? 'outside' : 'none',
          spotId: spots.find(({ name }) => name === spot)?.id,
          note,
          imported,
          occurredAt: new Date(at).toISOString(),
          updatedAt: new Date(at).toISOString(),
        }));
      while (uploads.length > 0) {
        const { results } = await server.call(token, 'POST', '/entries/batch', { entries: uploads.splice(0, 500) });
        assert.deepEqual(
          results.filter(({ status }) => status !== 'saved'),
          [],
        );
      }
    }
  };
  /** The live entries among the server's first 1,000, oldest first. */
  const serverEntries = async () => {
    const { entries } = await server.call(tokens[0], 'GET', '/sync');
    return entries.filter((entry) => !entry.deleted).sort((a, b) => a.occurredAt.localeCompare(b.occurredAt));
  };
  return { ...family, tokens, dogIds, addEntries, serverEntries };
}
