import { renderRouter } from 'expo-router/testing-library';
import { phone } from '@/lib/this-phone';

/** Makes this phone Sam's, in a family with Lee and these dogs. It is offline. Returns the dogs, the first selected. */
export async function seedFamily(dogNames = ['Biscuit']) {
  await phone.log.erase();
  await phone.identity.write('00000000-0000-4000-8000-000000000001');
  const familyId = 'family';
  await phone.log.transact((storedLog) => {
    storedLog.household = {
      serverId: 'server',
      epoch: 'epoch',
      memberId: 'Sam',
      family: { id: familyId, code: 'K7M2QX', createdAt: 1, createdBy: 'Sam' },
      members: ['Sam', 'Lee'].map((id) => ({ id, familyId, displayName: id, joinedAt: 1, removed: false })),
      roster: {
        dog: dogNames.map((name, i) => {
          const times = { createdAt: i + 1, updatedAt: 1, deletedAt: null };
          return { id: `dog-${i}`, familyId, name, birthDate: null, color: '#147AA3', ...times };
        }),
        spot: [{ id: 'kitchen', familyId, name: 'Kitchen', sortOrder: 0, updatedAt: 1, deletedAt: null }],
      },
      hasSynced: true,
      clocks: null,
    };
    storedLog.cursor = { since: 1, hasMore: false, caughtUpAt: phone.log.now() };
  });
  return phone.log.store.getState().dogs;
}

/** The whole app, with its real routes. Note that expo-router switches jest to fake timers. */
export function renderApp(initialUrl = '/') {
  return renderRouter('./app', { initialUrl });
}
