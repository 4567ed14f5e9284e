import type { ReactNode } from 'react';

/** Android and iOS follow Unicode's line breaking, which keeps a hyphen with the digit after it. */
export function preventNumberBreaks(content: ReactNode): ReactNode {
  return content;
}
