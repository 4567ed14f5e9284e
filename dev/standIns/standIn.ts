import { setTimeout as delay } from 'node:timers/promises';

export const STAND_IN_MODES = ['succeed', 'fail', 'timeout', 'lose-reply'] as const;
export type StandInMode = (typeof STAND_IN_MODES)[number];

/** The switch that makes a stand-in misbehave on command. */
export class StandInSwitch {
  mode: StandInMode = 'succeed';

  constructor(
    readonly role: string,
    private readonly timeoutMs: number,
  ) {}

  /** Runs a call that changes nothing. Only a call with an effect can lose its reply. */
  async runQuery<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    if (this.mode === 'fail') throw new Error(`The ${this.role} stand-in is set to fail`);
    if (this.mode === 'timeout') {
      await delay(this.timeoutMs);
      throw new Error(`The ${this.role} stand-in timed out after ${this.timeoutMs} ms`);
    }
    return work();
  }

  async runCommand<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    const losesReply = this.mode === 'lose-reply';
    const result = await this.runQuery(work);
    if (losesReply) throw new Error(`The ${this.role} stand-in lost its reply`);
    return result;
  }
}
