import { z } from 'zod';

/** The body of every reply whose status is 400 or above. */
export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe('For the user, in Spanish'),
    fields: z.record(z.string(), z.string()).describe('Message by dotted field path').optional(),
  }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
