import { randomUUID } from 'node:crypto';
import { SEEDED_SPOT_NAMES } from '@potty/core/records';
import { distinctSpots } from '@potty/core/spots';
import type { FamilyChange } from './family-change';
import { saveRecord, type KindRules } from './roster-records';

export const spotRules: KindRules<'spot'> = { listed: distinctSpots };

export async function seedSpots(change: FamilyChange): Promise<void> {
  for (const [sortOrder, name] of SEEDED_SPOT_NAMES.entries()) {
    await saveRecord(change, 'spot', randomUUID(), { name, sortOrder, updatedAt: change.now });
  }
}
