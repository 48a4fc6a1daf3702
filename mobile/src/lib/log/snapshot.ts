import type { DogState } from '@potty/core/dog-state';
import type { Dog, Entry, Family, Member, Spot } from '@potty/core/records';
import type { ReminderSettings, Snooze } from '@potty/core/reminder-settings';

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
export interface Preferences {
  /** The dogs that Home shows, and the group that the member last ticked. `shown-dogs.ts` reads and writes both. */
  selected: string | string[] | null;
  ticked?: string[];
  /** By dog id; a missing value has its default. */
  reminders: Record<string, Partial<ReminderSettings>>;
  snoozes: Record<string, Snooze>;
  /** The one-time notices that the member has put away. */
  dismissed: string[];
  statusNotification?: boolean;
  /** In the links of this phone's iOS widget, and nowhere else. */
  widgetSecret?: string;
  lateRing?: LateRing;
}

/** The last reminder that Android held back. `dueAt` is on the device's own clock. */
export interface LateRing {
  dueAt: number;
  lateBy: number;
  seen?: boolean;
}

export const NO_PREFERENCES: Preferences = { selected: null, reminders: {}, snoozes: {}, dismissed: [] };

/** What Home and the reminders need, as last written to storage. Parts that did not change keep their identity. */
export interface LogSnapshot {
  /** False until storage has been read. */
  ready: boolean;
  membership: Membership | null;
  /** Whether a first page has arrived since joining. Until then, having no dogs means nothing. */
  hasSynced: boolean;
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
  /** How many records have not reached the server, and are still being tried. */
  waiting: number;
  /** The reason for each record that the server has refused for good. */
  failures: string[];
  /** Changes whenever `log.read` might give another answer. */
  entriesVersion: number;
  /** What to add to the device's clock to get the server's time. */
  clockOffset: number;
  /** What was found unreadable in storage. */
  damage: 'none' | 'recoverable' | 'unsent';
}

export const UNREAD_SNAPSHOT: LogSnapshot = {
  ready: false,
  membership: null,
  hasSynced: false,
  members: [],
  dogs: [],
  archivedDogs: [],
  spots: [],
  states: {},
  recent: [],
  preferences: NO_PREFERENCES,
  waiting: 0,
  failures: [],
  entriesVersion: 0,
  clockOffset: 0,
  damage: 'none',
};
