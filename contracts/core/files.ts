import { z } from 'zod';

/** The reply of an export. The app saves or shares it as it is. */
export const textFileSchema = z.object({
  name: z.string(),
  mimeType: z.string(),
  content: z.string(),
});

export type TextFile = z.infer<typeof textFileSchema>;
