import { z } from 'zod';
import { dateSchema } from './fields';

/** Argentine calendar days, both included. Add filters to it with `safeExtend`. */
export const periodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'La fecha final no puede ser anterior a la inicial.',
  });

export type Period = z.infer<typeof periodSchema>;
