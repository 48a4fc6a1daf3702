import { v4 } from 'uuid';

/** A browser's own `randomUUID` is missing on plain HTTP, which is how a home network reaches the server. */
export const newId: () => string = v4;
