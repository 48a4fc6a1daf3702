import type { ClockDifference } from '@potty/core/clocks';
import type { Records, RosterKind } from '@potty/core/kinds';
import type { Member } from '@potty/core/records';
import { cursorOfFormat1, householdOfFormat1, type Format1Household } from './format-1';
import type { Membership } from './snapshot';

/** The family as the server last described it. */
export interface Household extends Membership {
  hasSynced: boolean;
  /** The last moment of the family's history that this phone saw. A server that lacks it has gone back in time. */
  position?: string;
  /** The server's sealed account of the members and the code, to hand back on that day. */
  receipt?: string;
  /** Null while this phone's clock agrees with the server's. `checkedAt` is by the phone's. */
  clocks: (ClockDifference & { checkedAt: number }) | null;
  members: Member[];
  roster: { [K in RosterKind]?: Records[K][] };
}

/** How far the phone has fetched. */
export interface Cursor {
  /** For the next sync; null to start from the beginning. */
  since: number | null;
  hasMore: boolean;
  caughtUpAt: number | null;
}

export function readHousehold(stored: Household | Format1Household): Household | false {
  const household = 'roster' in stored ? stored : householdOfFormat1(stored);
  const { memberId, family, members, roster } = household;
  return [{ id: memberId }, family, ...members, ...Object.values(roster).flat()].every(({ id }) => id) && household;
}

export function readCursor(stored: Cursor | number): Cursor | false {
  return typeof stored === 'number' ? cursorOfFormat1(stored) : 'since' in stored && stored;
}

export function replaceById<Item extends { id: string }>(items: readonly Item[], newer: readonly Item[]): Item[] {
  return [...new Map([...items, ...newer].map((item) => [item.id, item])).values()];
}
