import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** A repeatable sequence of choices, for generated data. */
export function createRandom(seed: string) {
  let drawCount = 0;

  /** Both bounds are included. */
  function pickInteger(minimum: number, maximum: number): number {
    drawCount += 1;
    const bits = createHash('sha1').update(`${seed}:${drawCount}`).digest().readUInt32BE();
    return minimum + (bits % (maximum - minimum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { pickInteger, pickItem };
}
