import { dogBody } from '@potty/core/api';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { HOUR } from '@potty/core/time';
import type * as z from 'zod';
import { invalid } from '../http/errors';
import { takeErasingStep } from './erasing';
import type { KindRules } from './roster-records';

type SentDog = z.output<typeof dogBody>;

/** A day begins this much before UTC's in the earliest time zone. */
const EARLIEST_ZONE_LEAD = 14 * HOUR;

function withCheckedDates(dog: SentDog, now: number): SentDog {
  if (dog.birthDate && Date.parse(dog.birthDate) > now + EARLIEST_ZONE_LEAD + MAX_CLOCK_LEAD) {
    throw invalid('A birth date cannot be in the future');
  }
  const claimed = dog.createdAt ?? now;
  return { ...dog, createdAt: claimed <= now + MAX_CLOCK_LEAD ? claimed : now };
}

export const dogRules: KindRules<'dog'> = { body: dogBody, beforeSave: withCheckedDates, afterDelete: takeErasingStep };
