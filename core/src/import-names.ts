/** Finds the family's dogs and spots by the names in a file, and makes up those that it lacks. */
import { v5 as uuidOf } from 'uuid';
import { readName } from './import-row';
import { BEFORE_ANY_EDIT } from './merge';
import type { Names } from './names';
import { createdAfter } from './order';
import { type Dog, NOT_SURE_WHO, type Spot } from './records';
import { distinctSpots, sortOrderAfter, spotKey } from './spots';

export interface ImportingFamily {
  familyId: string;
  memberId: string;
  now: number;
  /** With the archived and the deleted, like `spots`. */
  dogs: readonly Dog[];
  spots: readonly Spot[];
  names: Names;
}

/** Its colour is chosen when it is saved. */
export type NewDog = Omit<Dog, 'color'>;

export interface NamedDog {
  id: string;
  /** What the ids of its entries are made from. A rename leaves it the same. */
  key: string;
}

const NAMESPACE = '6f1d7c0e-3b52-4a8f-9c14-52d0e7a4b9c3';

/** Every phone makes the same id of the same parts, so what two of them import is saved once. */
export function derivedId(...parts: (string | number)[]): string {
  return uuidOf(JSON.stringify(parts), NAMESPACE);
}

/** More means that the column holds something else. */
const MOST_NEW_NAMES = 100;

function refuseIfFull(made: readonly unknown[], column: string): void {
  if (made.length < MOST_NEW_NAMES) return;
  throw new Error(`This file names more than ${MOST_NEW_NAMES} new ${column}s. Check what its ${column} column holds.`);
}

/** Letter case and spacing make no other dog, as they make no other spot. */
const dogKey = spotKey;

export class ImportNames {
  readonly newDogs: NewDog[] = [];
  readonly newSpots: Spot[] = [];
  /** Named like a deleted dog. The ids of that dog's entries went with it, and cannot be used again. */
  readonly renewedDogIds = new Set<string>();
  private readonly dogIds: Map<string, string>;
  private readonly spotIds: Map<string, string>;
  private readonly namedDogs = new Map<string, NamedDog>();

  constructor(private readonly family: ImportingFamily) {
    const { dogs, spots, names } = family;
    const ids = [NOT_SURE_WHO, ...dogs.filter((dog) => dog.deletedAt === null).map((dog) => dog.id)];
    this.dogIds = new Map(ids.map((id) => [dogKey(names.dog(id)), id]));
    // A spot that the family took out of the picker stays out, and still names its accidents.
    this.spotIds = new Map([...spots, ...distinctSpots(spots)].map(({ id, name }) => [spotKey(name), id]));
  }

  dog(label: string): NamedDog {
    const known = this.namedDogs.get(label);
    if (known) return known;
    const name = readName(label);
    const key = dogKey(label);
    const { dogs, familyId, now } = this.family;
    const deleted = dogs.filter((dog) => dog.deletedAt !== null);
    let generation = deleted.filter((dog) => dogKey(dog.name) === key).length;
    while (deleted.some((dog) => dog.id === derivedId('dog', key, generation))) generation++;
    const id = this.dogIds.get(key) ?? derivedId('dog', key, generation);
    if (!this.dogIds.has(key) && !dogs.some((dog) => dog.id === id)) {
      refuseIfFull(this.newDogs, 'dog');
      const createdAt = createdAfter([...dogs, ...this.newDogs], now);
      this.newDogs.push({
        id,
        familyId,
        name,
        birthDate: null,
        createdAt,
        updatedAt: BEFORE_ANY_EDIT,
        deletedAt: null,
      });
    }
    const named = { id, key: `${generation} ${key}` };
    if (generation > 0) this.renewedDogIds.add(id);
    this.dogIds.set(key, id);
    this.namedDogs.set(label, named);
    return named;
  }

  spotId(name: string): string {
    const key = spotKey(name);
    const known = this.spotIds.get(key);
    if (known) return known;
    refuseIfFull(this.newSpots, 'spot');
    const { familyId, spots } = this.family;
    const sortOrder = sortOrderAfter(this.newSpots.at(-1) ?? distinctSpots(spots).at(-1));
    const id = derivedId('spot', key);
    this.newSpots.push({ id, familyId, name, sortOrder, updatedAt: BEFORE_ANY_EDIT, deletedAt: null });
    this.spotIds.set(key, id);
    return id;
  }
}
