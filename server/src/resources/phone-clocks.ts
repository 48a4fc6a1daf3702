import { CLOCK_TOLERANCE, clocksAgree, whichClockIsWrong, type WrongClock } from '@potty/core/clocks';
import type { Caller } from '../http/auth';

const MAX_FAMILIES = 10_000;
const MAX_PHONES_OF_A_FAMILY = 10;

type Phone = Pick<Caller, 'familyId' | 'memberId'>;

/** Sets a value as the newest, and forgets the oldest beyond `limit`. */
function remember<Value>(values: Map<string, Value>, key: string, value: Value, limit: number): void {
  values.delete(key);
  values.set(key, value);
  if (values.size > limit) values.delete(values.keys().next().value!);
}

/** How each phone's clock last compared with this process's. A restart may have changed that, so it is not stored. */
export class PhoneClocks {
  private readonly families = new Map<string, Map<string, { serverLead: number; readAt: number }>>();
  private lastReadAt = 0;

  constructor(private readonly now: () => number) {}

  /** Notes a phone's time, and says whose clock is wrong if it differs from the server's. */
  compare(phone: Phone, deviceTime: number): WrongClock | undefined {
    const readAt = this.now();
    // This clock was set back, so no earlier comparison holds.
    if (readAt < this.lastReadAt - CLOCK_TOLERANCE) this.families.clear();
    this.lastReadAt = readAt;
    const phones = this.families.get(phone.familyId) ?? new Map();
    remember(phones, phone.memberId, { serverLead: readAt - deviceTime, readAt }, MAX_PHONES_OF_A_FAMILY);
    remember(this.families, phone.familyId, phones, MAX_FAMILIES);
    return this.judge(phone);
  }

  /** How slow this server is, if another of the family's phones bears this one out. */
  lagBehind(phone: Phone): number {
    return this.judge(phone) === 'server' ? Math.max(0, -this.leadOver(phone)) : 0;
  }

  private judge(phone: Phone): WrongClock | undefined {
    const serverLead = this.leadOver(phone);
    if (clocksAgree(serverLead)) return undefined;
    const others = [...(this.families.get(phone.familyId) ?? [])].filter(([memberId]) => memberId !== phone.memberId);
    const readings = others.map(([, reading]) => ({ ...reading, age: this.now() - reading.readAt }));
    return whichClockIsWrong(serverLead, readings);
  }

  private leadOver({ familyId, memberId }: Phone): number {
    return this.families.get(familyId)?.get(memberId)?.serverLead ?? 0;
  }
}
