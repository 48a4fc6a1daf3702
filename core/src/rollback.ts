/** The request header in which a phone names the last moment of its family's history that it saw. */
export const POSITION_HEADER = 'potty-position';

/** How many members keep their place when a family's log is put on a new server. */
export const MAX_MOVED_MEMBERS = 100;
