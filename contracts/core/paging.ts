import { z } from 'zod';

/** More than a screen shows, and few enough to fetch again on each keystroke or live change. */
export const PAGE_SIZE = 24;

/** The `nextCursor` of the previous page. */
export const cursorSchema = z.base64url().max(4000).optional();

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** One page of a change feed. Store `cursor`, and ask again at once while `hasMore` is true. */
export function createChangeFeedSchema<Item extends z.ZodType>(item: Item) {
  return z.object({
    items: z.array(item),
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z
      .boolean()
      .describe('A full copy starts with this page, and replaces what the device has'),
  });
}
