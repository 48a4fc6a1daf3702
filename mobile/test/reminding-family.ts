import { formatClock } from '@potty/core/time';
import { at, moveToZone } from '../../core/test/reminder-scene';
import { RemindingPhone } from './reminding-phone';
import { syncAll } from './test-phones';
import { startFamily } from './test-world';

/** Sam's and Lee's phones. The apps run only while something is done, so what rings was handed over ahead. */
export async function startRemindingFamily(time, options = {}) {
  moveToZone();
  const { world, phones } = await startFamily({ time: at(time), ...options });
  const both = phones.map((phone) => new RemindingPhone(phone));
  const [sam, lee] = both;

  async function until(time) {
    await syncAll(phones.filter(({ network }) => network === 'online'));
    for (const phone of both) {
      await phone.settle();
      phone.close();
    }
    for (const { scheduler } of both) await scheduler.advanceTo(at(time));
  }

  /** Taps through "pee_outside 21:45, crate_in 21:46". */
  async function play(script, { by = sam, ...request } = {}) {
    let receipt;
    for (const [action, time] of script.split(', ').map((step) => step.split(' '))) {
      await until(time);
      receipt = await by.phone.tap(action, request);
    }
    return receipt;
  }

  return { world, sam, lee, until, play };
}

/** "01:07 03:52" for what has rung, with a check-in in brackets. */
export function heard({ scheduler }) {
  return scheduler.rung
    .map(({ fireAt, kind }) => (kind === 'checkIn' ? `(${formatClock(fireAt, false)})` : formatClock(fireAt, false)))
    .join(' ');
}
