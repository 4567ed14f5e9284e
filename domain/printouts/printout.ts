/** A self-contained HTML page, ready to print or to turn into a PDF. */
export interface Printout {
  title: string;
  html: string;
  widthMm: number;
}
