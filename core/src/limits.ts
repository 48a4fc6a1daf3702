import { MINUTE } from './time';

export const MAX_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 200;
/** How many entries Home shows, and so how many of each dog's a first sync page must have. */
export const FEED_LENGTH = 5;
export const MAX_BATCH_ENTRIES = 500;
/** For the calls that carry many records. */
export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_SMALL_BODY_BYTES = 16 * 1024;
/** How far past the server's clock a phone's time may be. */
export const MAX_CLOCK_LEAD = 5 * MINUTE;
/** What happens within this time happens on one trip outside. */
export const ONE_TRIP = 5 * MINUTE;
