import { NOT_SURE_WHO, type Dog, type Member, type Spot } from './records';

/** The names to show for the ids in an entry. */
export interface Names {
  /** A second dog of one name is "Max (2)", so that colour is never the only difference. */
  dog(id: string): string;
  spot(id: string): string;
  member(id: string): string;
}

/** `dogs` must be in the switcher's order. */
export function namesOf(family: { dogs: readonly Dog[]; spots: readonly Spot[]; members: readonly Member[] }): Names {
  const namesakes = new Map<string, number>();
  const dogs = new Map(
    family.dogs.map(({ id, name }) => {
      const place = (namesakes.get(name.toLowerCase()) ?? 0) + 1;
      namesakes.set(name.toLowerCase(), place);
      return [id, place === 1 ? name : `${name} (${place})`];
    }),
  );
  dogs.set(NOT_SURE_WHO, 'Not sure who');
  const spots = new Map(family.spots.map((spot) => [spot.id, spot.name]));
  const members = new Map(family.members.map((member) => [member.id, member.displayName]));
  return {
    dog: (id) => dogs.get(id) ?? 'Deleted dog',
    spot: (id) => spots.get(id) ?? 'Unknown spot',
    member: (id) => members.get(id) ?? 'a family member',
  };
}
