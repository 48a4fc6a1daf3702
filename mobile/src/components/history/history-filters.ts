import { TYPE_LABELS } from '@potty/core/labels';
import type { EntryType } from '@potty/core/records';
import type { Choice } from '@/components/controls/choice-chips';
import type { HistoryQuery } from '@/lib/log/read-history';

export type TypeFilter = Pick<HistoryQuery, 'types' | 'outcome'>;

const only = (type: EntryType): [string, TypeFilter] => [TYPE_LABELS[type], { types: [type] }];

/** By the words on each chip. */
export const TYPE_FILTERS = new Map<string, TypeFilter>([
  ['All', {}],
  ['Accident', { types: ['pee', 'poop'], outcome: 'accident' }],
  only('pee'),
  only('poop'),
  only('meal'),
  only('water'),
  ['Nap', { types: ['nap_start', 'nap_end'] }],
  ['Crate', { types: ['crate_in', 'crate_out'] }],
  only('walk'),
  only('wake'),
  only('no_luck'),
]);

export const TYPE_CHOICES: Choice<string>[] = [...TYPE_FILTERS.keys()].map((label) => ({ value: label, label }));
