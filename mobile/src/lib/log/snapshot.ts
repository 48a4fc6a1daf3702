import type { ClockDifference } from '@potty/core/clocks';
import type { DogState } from '@potty/core/dog-state';
import type { Dog, Entry, Family, Member, Spot } from '@potty/core/records';
import type { ReminderPreferences } from '@potty/core/reminder-preferences';

export type SyncState = 'pending' | 'synced' | 'failed';

export interface LoggedEntry extends Entry {
  /** The server's number for the entry; null until it has one. */
  serial: number | null;
  syncState: SyncState;
  /** Why the server refused it. */
  syncError: string | null;
}

export interface Membership {
  serverId: string;
  epoch: string;
  memberId: string;
  family: Family;
}

/** This phone's own choices. They are never uploaded. */
export interface Preferences extends ReminderPreferences {
  /** The dogs that Home shows, and the group that the member last ticked. `shown-dogs.ts` reads and writes both. */
  selected: string | string[] | null;
  ticked?: string[];
  /** The one-time notices that the member has put away. */
  dismissed: string[];
  statusNotification?: boolean;
  /** In the links of this phone's iOS widget, and nowhere else. */
  widgetSecret?: string;
  lateRing?: LateRing;
  /** A new recovery link was asked for and never shown, so the one that the member saved may be dead. */
  recoveryLinkUnseen?: boolean;
}

/** The last reminder that Android held back. `dueAt` is on the device's own clock. */
export interface LateRing {
  dueAt: number;
  lateBy: number;
  seen?: boolean;
}

export const NO_PREFERENCES: Preferences = { selected: null, reminders: {}, dismissed: [] };

/** What Home and the reminders need, as last written to storage. Parts that did not change keep their identity. */
export interface LogSnapshot {
  /** False until storage has been read. */
  ready: boolean;
  membership: Membership | null;
  /** Whether a first page has arrived since joining. Until then, having no dogs means nothing. */
  hasSynced: boolean;
  /** False while pages of the family's log are still to come. */
  firstSyncDone: boolean;
  /** When the phone last had all that the server had, to within a few minutes. */
  caughtUpAt: number | null;
  /** In order of joining, with former members: their entries keep their name. */
  members: Member[];
  /** The dogs on Home, oldest record first. */
  dogs: Dog[];
  /** Off Home and without reminders, but their entries can still be read. */
  archivedDogs: Dog[];
  /** With deleted ones and twins; `distinctSpots` gives those to choose from. */
  spots: Spot[];
  /** By dog id, for every live dog. */
  states: Record<string, DogState>;
  /** Each dog's last `FEED_LENGTH` entries, newest first. */
  recent: LoggedEntry[];
  preferences: Preferences;
  /** How many of the member's taps and edits have not reached the server, as a person would count them. */
  waiting: number;
  /** Whether sync has anything to send, such as a tap that was undone. */
  hasPending: boolean;
  /** The reason for each record that the server has refused for good. */
  failures: string[];
  /** Changes whenever `log.read` might give another answer. */
  entriesVersion: number;
  /** What to add to the device's clock while it is known to be wrong. */
  clockOffset: number;
  /** Null while the device's clock agrees with the server's. */
  clocks: ClockDifference | null;
  /** What was found unreadable in storage. */
  damage: 'none' | 'recoverable' | 'unsent';
}

export const UNREAD_SNAPSHOT: LogSnapshot = {
  ready: false,
  membership: null,
  hasSynced: false,
  firstSyncDone: false,
  caughtUpAt: null,
  members: [],
  dogs: [],
  archivedDogs: [],
  spots: [],
  states: {},
  recent: [],
  preferences: NO_PREFERENCES,
  waiting: 0,
  hasPending: false,
  failures: [],
  entriesVersion: 0,
  clockOffset: 0,
  clocks: null,
  damage: 'none',
};
