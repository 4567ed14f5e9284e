/** Rows per statement in a bulk change. A whole catalog in one would block the event loop. */
export const WRITE_BATCH_SIZE = 2000;
