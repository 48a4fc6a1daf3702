import { firstAddedFirst } from './order';
import { NOT_SURE_WHO, type Dog, type Member, type Spot } from './records';

/** The names to show for the ids in an entry. No two dogs get the same one, nor do two members. */
export interface Names {
  /** A second dog of one name is "Max (2)", so that colour is never the only difference. */
  dog(id: string): string;
  spot(id: string): string;
  /** A second Sam is "Sam (2)". */
  member(id: string): string;
}

interface Named {
  dogs: readonly Dog[];
  archivedDogs?: readonly Dog[];
  spots: readonly Spot[];
  /** In order of joining. */
  members: readonly Member[];
}

/** The same for names that read alike. */
function likeness(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** The first of a name keeps it. The others get the lowest number that makes nobody else's name. */
function numberNamesakes(named: readonly { id: string; name: string }[]): Map<string, string> {
  const given = new Set(named.map(({ name }) => likeness(name)));
  const lastNumbers = new Map<string, number>();
  return new Map(
    named.map(({ id, name }) => {
      const alike = likeness(name);
      let number = (lastNumbers.get(alike) ?? 0) + 1;
      while (number > 1 && given.has(`${alike}(${number})`)) number++;
      lastNumbers.set(alike, number);
      return [id, number === 1 ? name : `${name} (${number})`];
    }),
  );
}

/** Former members are not numbered: a namesake who came after them is usually the same person, on a new phone. */
function memberNames(members: readonly Member[]): Map<string, string> {
  const named = members.map(({ id, displayName, removed }) => ({ id, name: displayName, removed }));
  const present = numberNamesakes(named.filter(({ removed }) => !removed));
  return new Map(named.map(({ id, name }) => [id, present.get(id) ?? name]));
}

export function namesOf(family: Named): Names {
  // Archiving one Max must not hand its name to the other.
  const oldestFirst = [...family.dogs, ...(family.archivedDogs ?? [])].sort(firstAddedFirst);
  const dogs = numberNamesakes([{ id: NOT_SURE_WHO, name: 'Not sure who' }, ...oldestFirst]);
  const spots = new Map(family.spots.map((spot) => [spot.id, spot.name]));
  const members = memberNames(family.members);
  return {
    dog: (id) => dogs.get(id) ?? 'Deleted dog',
    spot: (id) => spots.get(id) ?? 'Unknown spot',
    member: (id) => members.get(id) ?? 'a family member',
  };
}

/** "Ash, Bo and Cleo"; with `most` at 3 and five names, "Ash, Bo and 3 more". */
export function listNames(names: readonly string[], most = Infinity): string {
  const parts = names.length > most ? [...names.slice(0, most - 1), `${names.length - most + 1} more`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : (parts[0] ?? '');
}
