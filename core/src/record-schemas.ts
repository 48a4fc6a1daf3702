/** Builds the schemas of a kind's uploads and replies from its description. */
import * as z from 'zod';
import { birthDateField, colorField, displayNameField, dogNameField, noteField, spotNameField } from './fields';
import { describeKind, type Field, type Kind, type ValueName } from './kinds';
import { withTimes } from './merge';
import { ENTRY_TYPES, OUTCOMES, type FieldTimes, type Routine, type Versioned } from './records';
import { iso, namesTime, type OnWire } from './wire';

export const id = z.guid({ error: 'An id must be a uuid' }).toLowerCase();

export const instant = z.codec(
  z.iso.datetime({ offset: true, error: 'A time must be ISO 8601, like 2026-06-10T14:00:00.000Z' }),
  z.number().min(0, 'A time cannot be before 1970'),
  { decode: (text) => Date.parse(text), encode: iso },
);

const minutes = z.int().min(1).max(1440);
const timeOfDay = z.iso.time({ precision: -1, error: 'A time of day must be written HH:MM' });

const routine: z.ZodType<Routine> = z.object({
  hourlyMinutes: minutes,
  mealMinutes: minutes,
  retryMinutes: minutes,
  nightOn: z.boolean(),
  nightStart: timeOfDay,
  nightEnd: timeOfDay,
  pauseNap: z.boolean(),
  pauseCrate: z.boolean(),
  mealFirst: z.boolean(),
});

/** A reply is read more loosely than an upload, so that a later server's types and limits stop no phone. */
const VALUES: Record<ValueName, { upload: z.ZodType; reply: z.ZodType }> = {
  id: { upload: id, reply: z.string() },
  text: { upload: z.string().max(200), reply: z.string() },
  time: { upload: instant, reply: instant },
  flag: { upload: z.boolean(), reply: z.boolean() },
  integer: { upload: z.int32(), reply: z.number() },
  date: { upload: birthDateField, reply: z.string() },
  color: { upload: colorField, reply: z.string() },
  dogName: { upload: dogNameField, reply: z.string() },
  spotName: { upload: spotNameField, reply: z.string() },
  note: { upload: noteField, reply: z.string() },
  entryType: { upload: z.enum(ENTRY_TYPES), reply: z.string() },
  outcome: { upload: z.enum(OUTCOMES), reply: z.string() },
  routine: { upload: routine, reply: z.looseObject({}) },
  origin: { upload: z.object({ author: displayNameField.nullable() }), reply: z.looseObject({}) },
  fieldTimes: { upload: z.object({ others: instant }), reply: z.object({ others: instant }).catchall(instant) },
};

function schemaOf(field: Field, use: 'upload' | 'reply'): z.ZodType {
  const schema = field.nullable ? VALUES[field.holds][use].nullable() : VALUES[field.holds][use];
  if (use === 'upload' && field.default !== undefined) return schema.default(field.default);
  return field.optional ? schema.optional() : schema;
}

/** A client that knows nothing of `fieldTimes` may send back the ones it got. Its later `updatedAt` then dates it all. */
function withValidTimes<Upload extends Versioned>(upload: Upload): Upload {
  const { fieldTimes, updatedAt } = upload;
  if (!fieldTimes) return upload;
  const times: FieldTimes = Math.max(...Object.values(fieldTimes)) === updatedAt ? fieldTimes : { others: updatedAt };
  return withTimes(upload, times);
}

/** `instead` replaces the rules of some fields, or takes a field out with null. */
export function uploadSchema<Upload extends Versioned>(
  kind: Kind,
  instead: Record<string, z.ZodType | null> = {},
): z.ZodType<Upload> {
  const fields = Object.entries(describeKind(kind).fields).filter(([, field]) => field.setBy !== 'server');
  const edited = fields.filter(([, field]) => !field.setBy && !field.partOf);
  const times = Object.fromEntries(edited.map(([name]) => [name, instant.optional()]));
  const rules = {
    ...Object.fromEntries(fields.map(([name, field]) => [name, schemaOf(field, 'upload')])),
    fieldTimes: (VALUES.fieldTimes.upload as z.ZodObject).extend(times).optional(),
    ...instead,
  };
  const shape = Object.fromEntries(Object.entries(rules).filter(([, rule]) => rule));
  return z.object(shape).transform((upload) => withValidTimes(upload as unknown as Upload));
}

/** Fields that this version doesn't know pass through. */
export function replySchema<Reply extends Versioned>(kind: string): z.ZodType<Reply, OnWire<Reply>> {
  const fields = Object.entries(describeKind(kind).fields);
  const schema: z.ZodType = z
    .looseObject(Object.fromEntries(fields.map(([name, field]) => [name, schemaOf(field, 'reply')])))
    .overwrite((record) => {
      for (const name in record) {
        if (typeof record[name] === 'string' && namesTime(name))
          record[name] = instant.safeParse(record[name]).data ?? record[name];
      }
      return record;
    });
  return schema as z.ZodType<Reply, OnWire<Reply>>;
}
