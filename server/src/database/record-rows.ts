/** A record's row has a column for each field in its kind's description. */
import { KINDS, type Field, type Kind, type Records } from '@potty/core/kinds';

/** An optional field is JSON, so that having no value (NULL) differs from having the value null. */
type Row<Item> = {
  [Name in keyof Item]-?: undefined extends Item[Name]
    ? string | null
    : Item[Name] extends boolean
      ? 0 | 1
      : Item[Name];
};
export type RowOf<K extends Kind> = Row<Omit<Records[K], 'authorProof'>>;

const FIELDS = Object.fromEntries(
  Object.entries(KINDS).map(([kind, { fields }]) => [
    kind,
    Object.entries<Field>(fields).filter(([, field]) => !field.derived),
  ]),
) as Record<Kind, [string, Field][]>;

export function toRow<K extends Kind>(kind: K, record: Records[K]): RowOf<K> {
  const row: Record<string, unknown> = {};
  for (const [name, { optional, holds }] of FIELDS[kind]) {
    const value = record[name as keyof Records[K]];
    if (optional) row[name] = value === undefined ? null : JSON.stringify(value);
    else row[name] = holds === 'flag' ? Number(value) : value;
  }
  return row as RowOf<K>;
}

/** The row's fields, each passed through `convert`. */
export function readRow<K extends Kind>(
  kind: K,
  row: RowOf<K>,
  convert: (field: Field, value: unknown) => unknown,
): unknown {
  const record: Record<string, unknown> = {};
  for (const [name, field] of FIELDS[kind]) {
    const value: unknown = row[name as keyof RowOf<K>];
    if (!field.optional) record[name] = convert(field, field.holds === 'flag' ? value === 1 : value);
    else if (value !== null) record[name] = convert(field, JSON.parse(value as string));
  }
  return record;
}

export function fromRow<K extends Kind>(kind: K, row: RowOf<K>): Records[K] {
  return readRow(kind, row, (_field, value) => value) as Records[K];
}
