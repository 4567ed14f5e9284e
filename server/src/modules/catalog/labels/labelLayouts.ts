import type { LabelFormat } from '@persiana/contracts/labels';

interface LabelLayout {
  widthMm: number;
  heightMm: number;
  labelsPerPage: number;
  css: string;
}

const A4 = { widthMm: 210, heightMm: 297 };

export const COMMON_LABEL_CSS = `
  * { box-sizing: border-box; margin: 0 }
  body { font: 8pt/1.15 Helvetica, Arial, sans-serif; color: #000 }
  section { display: grid; justify-content: center }
  section + section { break-before: page }
  article { display: flex; flex-direction: column; justify-content: space-between; gap: .6mm;
    overflow: hidden; text-align: center }
  h2 { flex: none; font-size: inherit; max-height: 2.3em; overflow: hidden; overflow-wrap: anywhere }
  p { flex: none; white-space: nowrap; overflow: hidden }
  .ends { display: flex; justify-content: space-between; align-items: baseline; gap: 2mm }
  .ends > :only-child { margin: auto }
  .bars { flex: 1; min-height: 0; padding: 0 3mm }
  .bars svg { display: block; width: 100%; height: 100% }`;

export const LABEL_LAYOUTS: Record<LabelFormat, LabelLayout> = {
  shelf: {
    ...A4,
    labelsPerPage: 21,
    css: `
      section { grid: auto-flow 38mm / repeat(3, 64mm); padding-top: 14mm }
      article { padding: 2.5mm; outline: .1mm dashed #888 }
      h2 { font-size: 10.5pt }
      strong { font-size: 23pt; letter-spacing: -.5pt }
      strong.long { font-size: 16pt }
      .ends { font-size: 7pt }`,
  },
  barcodeSheet: {
    ...A4,
    labelsPerPage: 24,
    css: `
      section { grid: auto-flow 33.9mm / repeat(3, 63.5mm); column-gap: 2.5mm; padding-top: 12.9mm }
      article { padding: 2.5mm 4mm; font-size: 9pt }
      strong { font-size: 11pt }`,
  },
  barcodeRoll: {
    widthMm: 50,
    heightMm: 25,
    labelsPerPage: 1,
    css: `
      section { grid: 24.5mm / 50mm }
      article { padding: 1.5mm 2mm; font-size: 7pt }
      strong { font-size: 9pt }`,
  },
};
