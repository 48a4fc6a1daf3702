import type { Names } from './names';
import { compareText } from './order';
import type { Spot } from './records';
import { distinctSpots, spotKey } from './spots';

export interface SpotCount {
  name: string;
  count: number;
}

/** Most accidents first, then by name. Twin spots are one, under the name that the picker shows. */
export function rankSpots(
  accidentsBySpotId: Record<string, number>,
  spots: readonly Spot[],
  names: Pick<Names, 'spot'>,
): SpotCount[] {
  const byKey = new Map(distinctSpots(spots).map(({ name }) => [spotKey(name), { name, count: 0 }]));
  for (const [id, count] of Object.entries(accidentsBySpotId)) {
    const name = names.spot(id);
    const spot = byKey.get(spotKey(name)) ?? { name, count: 0 };
    byKey.set(spotKey(name), { ...spot, count: spot.count + count });
  }
  return [...byKey.values()]
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || compareText(spotKey(a.name), spotKey(b.name)));
}
