import { dogStatusText } from '@potty/core/dog-status-text';
import { formatClock } from '@potty/core/time';
import { afterPaint } from '../src/lib/after-paint';
import { LocalScheduler } from '../src/lib/reminders/local-scheduler';
import { changeSettings, statusesOf } from '../src/lib/reminders/preferences';
import { Reconciler } from '../src/lib/reminders/reconciler';
import { createReminderStore } from '../src/lib/reminders/reminder-store';
import { applyResponse } from '../src/lib/reminders/responses';

const describe = ({ fireAt, text }) => `${formatClock(fireAt, false)} ${text}`;

/** A test phone with the real reconciler on the local scheduler, which outlives restarts as a system's would. */
export class RemindingPhone {
  premium = false;
  /** Work that the reconciler and the notification's buttons have begun by themselves. */
  begun = [];

  constructor(phone) {
    this.phone = phone;
    const set = (instant) => (phone.world.time = instant - phone.skew);
    this.scheduler = new LocalScheduler({ now: phone.clock.now, set });
    this.scheduler.onResponse((response) => this.begun.push(applyResponse(phone, this.scheduler, response)));
    this.launch();
  }

  launch() {
    this.store = createReminderStore();
    const { phone, scheduler, store } = this;
    const isPremium = () => this.premium;
    this.reconciler = new Reconciler({ log: phone.log, scheduler, store, isPremium, uses12HourClock: () => false });
    const run = this.reconciler.run.bind(this.reconciler);
    this.reconciler.run = (options) => this.begun[this.begun.push(run(options)) - 1];
    this.reconciler.watch();
  }

  async relaunch() {
    this.phone.start();
    this.launch();
    await this.reconciler.run({ renew: true });
  }

  /** Until the next launch, a ring wakes nothing. */
  close() {
    this.scheduler.onRing(() => {});
  }

  /** The dog's status as Home would show it now, with its words. */
  home(dog) {
    const { phone, store } = this;
    const status = statusesOf(phone.state, store.getState().estimates, phone.log.now())[phone.dogId(dog)];
    return { ...status, text: dogStatusText(status, false) };
  }

  /** Waits for what has been set off, and asks for nothing: a change that sets off no run shows as a wrong reminder. */
  async settle() {
    do {
      await Promise.all(this.begun.splice(0));
      await new Promise(afterPaint);
    } while (this.begun.length > 0);
  }

  set(changes, dog) {
    return changeSettings(this.phone.log, this.phone.dogId(dog), changes);
  }

  async pending() {
    await this.settle();
    return (await this.scheduler.pending()).map(describe);
  }

  /** "Biscuit 11:00" for each pending reminder that will make a sound. */
  async times() {
    return (await this.pending())
      .filter((reminder) => !reminder.endsWith('?'))
      .map((reminder) => reminder.replace(/^(\S+) (.*?) may .*/, '$2 $1'));
  }

  async onScreen() {
    await this.settle();
    return (await this.scheduler.delivered()).map(describe);
  }

  get rung() {
    return this.scheduler.rung.map(describe);
  }
}
