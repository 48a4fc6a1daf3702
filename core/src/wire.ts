/** Records as JSON carries them. Written by hand, because encoding a page of entries with the schemas is far slower. */
import { describeKind, type Field } from './kinds';

/** With ISO text for times. */
export type OnWire<Item> = {
  [Name in keyof Item]: Name extends `${string}At`
    ? string | Extract<Item[Name], null>
    : Name extends 'fieldTimes'
      ? Record<string, string>
      : Item[Name];
};

/** The name alone tells a time, so that one in a field from a later version is stored as that version will expect. */
export function namesTime(field: string): boolean {
  return field.endsWith('At');
}

export function iso(time: number): string {
  return new Date(time).toISOString();
}

export function valueOnWire({ holds }: Field, value: unknown): unknown {
  if (value === null || value === undefined) return value;
  if (holds === 'time') return iso(value as number);
  if (holds !== 'fieldTimes') return value;
  return Object.fromEntries(Object.entries(value).map(([name, time]) => [name, iso(time)]));
}

/** A field that this version doesn't know goes back as it came. */
export function toWire<Item extends object>(kind: string, record: Item): OnWire<Item> {
  const { fields } = describeKind(kind);
  const values = Object.entries(record).map(([name, value]) => {
    const field = fields[name];
    if (field) return [name, valueOnWire(field, value)];
    return [name, namesTime(name) && typeof value === 'number' ? iso(value) : value];
  });
  return Object.fromEntries(values);
}
