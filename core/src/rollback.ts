/** In a request, the last moment of its family's history that a phone saw. In a dog's or spot's reply, the new one. */
export const POSITION_HEADER = 'potty-position';

/** How many members keep their place when a family's log is put on a new server. */
export const MAX_MOVED_MEMBERS = 100;
