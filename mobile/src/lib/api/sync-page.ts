import { syncReply } from '@potty/core/api';
import { ROSTER_KINDS } from '@potty/core/kinds';
import { replySchema } from '@potty/core/record-schemas';
import * as z from 'zod';
import type { ServerVersion } from '../log/change';

/** A list of records that this version has no name for is a kind from a later one. */
function laterKind(plural: string, list: unknown): { kind: string; records: unknown[] } {
  const kind = plural.slice(0, -1);
  const isLaterList = !(plural in syncReply.shape) && plural.endsWith('s');
  return { kind, records: (isLaterList && z.array(replySchema(kind)).safeParse(list).data) || [] };
}

function versionsIn(page: Record<string, unknown>): ServerVersion[] {
  const known = ROSTER_KINDS.map((kind) => ({ kind, records: page[`${kind}s`] as unknown[] }));
  const later = Object.entries(page).map(([plural, list]) => laterKind(plural, list));
  return [...known, ...later, { kind: 'entry', records: page.entries as unknown[] }].flatMap(({ kind, records }) =>
    records.map((record) => ({ kind, record }) as ServerVersion),
  );
}

/** A page of changes, with the records of every kind also in one list. */
export const syncPage = syncReply.loose().transform((page) => ({ ...page, versions: versionsIn(page) }));
export type SyncPage = z.output<typeof syncPage>;
