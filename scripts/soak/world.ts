import {SimpleFaker} from '@faker-js/faker';

import {createMemoryBucket} from '@/__tests__/support/sync/memoryBucket';
import {createMemoryServer} from '@/__tests__/support/sync/memoryServer';

export const UID = 'diarist';

type Step = {owner?: object; take(): void};
type Timer = {dueAt: number; fire(): void};

/**
 * The servers, the true time, and every write and message under way. Each waits
 * here until the schedule picks it, so a seed decides the order of them all.
 */
export class World {
  time = Date.UTC(2026, 0, 1);
  readonly server = createMemoryServer(UID, {now: () => this.time});
  readonly bucket = createMemoryBucket(this.server);
  readonly random: SimpleFaker;
  /** While true, messages get lost, cut short and late. */
  stormy = true;
  rollBack?: () => void;

  private steps: Step[] = [];
  private timers = new Set<Timer>();
  private ids = 0;

  constructor(seed: number) {
    this.random = new SimpleFaker({seed});
  }

  newId = () => `id${++this.ids}`;

  chance(probability: number) {
    return this.random.datatype.boolean(probability);
  }

  pick<T>(items: readonly T[]) {
    return items.length ? this.random.helpers.arrayElement(items) : undefined;
  }

  /** Until the work ends, the app's timers run on this world's time. */
  async withOwnTime<T>(work: () => Promise<T>) {
    const real = {setTimeout, clearTimeout};
    const {now} = Date;
    Date.now = () => this.time;
    Object.assign(globalThis, {
      setTimeout: (fire: () => void, ms: number) => {
        const timer = {dueAt: this.time + ms, fire};
        this.timers.add(timer);
        return timer;
      },
      clearTimeout: (timer: Timer) => this.timers.delete(timer),
    });
    try {
      return await work();
    } finally {
      Date.now = now;
      Object.assign(globalThis, real);
    }
  }

  /** Resolves when its turn is picked, or never if its owner dies first. */
  turn(owner?: object) {
    return new Promise<void>(take => this.steps.push({owner, take}));
  }

  kill(owner: object) {
    this.steps = this.steps.filter(step => step.owner !== owner);
  }

  /** Takes one waiting step, and all that follows without a wait. */
  async step() {
    await new Promise(setImmediate);
    for (const timer of this.timers)
      if (timer.dueAt <= this.time && this.timers.delete(timer)) {
        timer.fire();
        return true;
      }
    const step = this.pick(this.steps);
    this.steps = this.steps.filter(other => other !== step);
    step?.take();
    return step !== undefined;
  }

  /** False if there is still work after so many steps. */
  async takeSteps(most: number) {
    while (most-- > 0) if (!(await this.step())) return true;
    return false;
  }
}
