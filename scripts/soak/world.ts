import {SimpleFaker} from '@faker-js/faker';

import {createMemoryServer} from '@/__tests__/support/sync/memoryServer';

export const UID = 'diarist';

type Step = {owner?: object; take(): void};

/**
 * A server, the true time, and every write and message under way. Each waits
 * here until the schedule picks it, so a seed decides the order of them all.
 */
export class World {
  readonly server = createMemoryServer(UID);
  readonly random: SimpleFaker;
  time = Date.UTC(2026, 0, 1);
  /** While true, messages get lost and come late. */
  stormy = true;

  private steps: Step[] = [];

  constructor(seed: number) {
    this.random = new SimpleFaker({seed});
  }

  chance(probability: number) {
    return this.random.datatype.boolean(probability);
  }

  pick<T>(items: readonly T[]) {
    return items.length ? this.random.helpers.arrayElement(items) : undefined;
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
    const step = this.pick(this.steps);
    this.steps = this.steps.filter(other => other !== step);
    step?.take();
    return step !== undefined;
  }

  async finishSteps() {
    while (await this.step());
  }
}
