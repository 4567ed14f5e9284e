/** Marks a string as CSS, for editors and the formatter. The colours come from `theme.ts`. */
export const css = String.raw;
