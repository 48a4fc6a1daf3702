import { dogStatus } from '../src/dog-status';
import { scene } from './reminder-scene';

/** Each dog's status, from its log by name. Mum is house-trained. */
export function dogsInScene(logs: Record<string, string>, now: string) {
  return Object.entries(logs).map(([name, log]) => ({
    name,
    status: dogStatus(scene({ log, now, houseTrained: name === 'Mum' })),
  }));
}
