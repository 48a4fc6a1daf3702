import { setImmediate } from 'node:timers/promises';

const STRAY_ANSWERS = {
  refuse: { status: 400, body: { code: 'invalid', message: 'Refused by the stand-in' } },
  busy: { status: 503, body: { code: 'unavailable', message: 'Try again shortly' } },
  portal: { status: 200, body: '<html>Hotel Wi-Fi</html>' },
};

/** Gives each request its planned fate. The server takes one at a time, so a seed always plays out the same. */
export class Network {
  /** Functions that each let one held request or reply go on. */
  held = [];
  fates = new Map();
  delivering = 0;
  queue = Promise.resolve();

  connect(phone) {
    phone.intercept = (_request, deliver) => this.send(this.fates.get(phone)?.shift(), () => this.inTurn(deliver));
  }

  inTurn(deliver) {
    this.delivering++;
    const response = this.queue.then(deliver).finally(() => this.delivering--);
    this.queue = response.catch(() => {});
    return response;
  }

  async send(fate, deliver) {
    const hold = () => new Promise((release) => this.held.push(release));
    if (STRAY_ANSWERS[fate]) return STRAY_ANSWERS[fate];
    if (fate === 'late') this.held.push(deliver);
    if (fate === 'drop' || fate === 'late') throw new Error('No network');
    if (fate === 'hold') await hold();
    if (fate === 'repeat') await deliver();
    const response = await deliver();
    if (fate === 'lose-reply') throw new Error('The reply was lost');
    if (fate === 'hold-reply') await hold();
    return response;
  }

  release(position) {
    this.held.splice(position % this.held.length, 1)[0]?.();
  }

  /** Waits until nothing can move without a release. */
  async settle() {
    do {
      await this.queue;
      await setImmediate();
    } while (this.delivering > 0);
  }

  async heal() {
    this.fates.clear();
    while (this.held.length > 0) {
      this.release(0);
      await this.settle();
    }
  }
}
