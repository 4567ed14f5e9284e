import { Readable } from 'node:stream';

/** Has PostgreSQL prepare the next batch while the caller processes the current one. */
export function readAhead<Batch>(batches: AsyncIterable<Batch>): AsyncIterableIterator<Batch> {
  return Readable.from(batches, { highWaterMark: 2 }).iterator();
}
