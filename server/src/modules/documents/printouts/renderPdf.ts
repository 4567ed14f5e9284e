/** The A4 page as a PDF file, which a server with no browser can attach to an email. */
import { compact, once } from 'es-toolkit';
import type { Content, CustomTableLayout } from 'pdfmake';
import {
  describePrintout,
  type PrintContent,
  type PrintoutText,
} from '@persiana/domain/printouts/describePrintout';

const PAGE_MARGIN = 40;
/** Fits 13 digits. A longer SKU wraps. */
const SKU_COLUMN_WIDTH = 72;
const COLUMN_WIDTHS: Record<string, string | number> = { sku: SKU_COLUMN_WIDTH, name: '*' };
const INK_COLOR = '#14283c';
const RULE_COLOR = '#ccd6e0';

const FONT_FILES = {
  normal: require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
  bold: require.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
};

/** Imported on first use: it is a large ES module that most requests never need. */
const loadPdfmake = once(async () => {
  const { default: pdfmake } = await import('pdfmake');
  pdfmake.setFonts({ Roboto: FONT_FILES });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => Object.values(FONT_FILES).includes(path));
  return pdfmake;
});

const LINES_LAYOUT: CustomTableLayout = {
  hLineWidth: (rowIndex) => (rowIndex <= 1 ? 1 : 0.5),
  hLineColor: (rowIndex) => (rowIndex <= 1 ? INK_COLOR : RULE_COLOR),
  vLineWidth: () => 0,
  paddingLeft: (columnIndex) => (columnIndex === 0 ? 0 : 10),
  paddingRight: () => 0,
  paddingTop: () => 4,
};

function buildHeader(text: PrintoutText, logoUrl: PrintContent['logoUrl']): Content {
  const logo: Content[] = logoUrl ? [{ image: logoUrl, fit: [128, 50], marginBottom: 6 }] : [];
  const letterBox = [
    { text: text.letter ?? 'X', fontSize: 26, bold: true, lineHeight: 1 },
    { text: text.typeCode ?? '', fontSize: 8 },
  ];
  return {
    columnGap: 16,
    columns: [
      [...logo, { text: text.seller.name, style: 'title' }, ...text.seller.rows],
      { width: 52, alignment: 'center', table: { widths: ['*'], body: [[letterBox]] } },
      {
        alignment: 'right',
        stack: [
          { text: text.title.toUpperCase(), style: 'title' },
          { text: text.number ?? '', style: 'figure' },
          text.date,
          ...text.seller.taxRows,
        ],
      },
    ],
  };
}

function buildWarning(warning: string): Content {
  const cell = { text: warning, bold: true, marginTop: 4, marginBottom: 2 };
  return { marginTop: 12, alignment: 'center', table: { widths: ['*'], body: [[cell]] } };
}

function buildParties({ buyer, details }: PrintoutText): Content {
  return {
    margin: [0, 14],
    columnGap: 16,
    columns: [[{ text: buyer.name, bold: true }, ...buyer.rows], details],
  };
}

function buildLines({ columns, lines }: PrintoutText): Content {
  const buildRow = (cells: string[], bold: boolean) =>
    cells.map((text, index): Content =>
      columns[index]?.kind === 'text'
        ? { text, bold }
        : { text, bold, alignment: 'right', noWrap: true },
    );
  return {
    layout: LINES_LAYOUT,
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: columns.map(({ key }) => COLUMN_WIDTHS[key] ?? 'auto'),
      body: [
        buildRow(
          columns.map(({ title }) => title),
          true,
        ),
        ...lines.map((line) =>
          buildRow(
            columns.map(({ key }) => line[key]),
            false,
          ),
        ),
      ],
    },
  };
}

function buildAmountRow({ label, value }: { label: string; value: string }): Content {
  return { marginLeft: 295, columns: [label, { text: value, width: 'auto', noWrap: true }] };
}

function buildClosing({
  subtotals,
  total,
  legends,
  authorization,
  signature,
}: PrintoutText): Content {
  const stack = subtotals.map(buildAmountRow);
  if (total)
    stack.push({ style: 'figure', stack: [buildAmountRow({ label: 'Total', value: total })] });
  stack.push({ stack: legends, fontSize: 8.5, marginTop: 10 });
  if (authorization) {
    const qrCode: Content = { qr: authorization.qrUrl, eccLevel: 'L', fit: 140 };
    stack.push({
      marginTop: 12,
      columnGap: 14,
      columns: [
        { width: 'auto', stack: [qrCode] },
        { stack: authorization.rows, marginTop: 42 },
      ],
    });
  }
  if (signature) {
    const rule: Content = {
      canvas: [{ type: 'line', x1: 0, y1: 0, x2: 220, y2: 0, lineWidth: 0.5 }],
    };
    stack.push({
      margin: [295, 70, 0, 0],
      stack: [rule, { text: signature, alignment: 'center', marginTop: 3 }],
    });
  }
  return { unbreakable: true, marginTop: 12, stack };
}

export async function renderPdf(content: PrintContent): Promise<Buffer> {
  const text = describePrintout(content);
  const pdfmake = await loadPdfmake();
  return pdfmake
    .createPdf({
      info: { title: text.name, author: content.seller.legalName },
      pageSize: 'A4',
      pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 10],
      defaultStyle: { fontSize: 9.5, lineHeight: 1.15, color: INK_COLOR },
      styles: { title: { fontSize: 15, bold: true }, figure: { fontSize: 12, bold: true } },
      footer: (pageNumber, pageCount) => ({
        fontSize: 8,
        margin: [PAGE_MARGIN, 14],
        columns: [text.name, { text: `Página ${pageNumber} de ${pageCount}`, alignment: 'right' }],
      }),
      content: compact([
        buildHeader(text, content.logoUrl),
        text.warning && buildWarning(text.warning),
        buildParties(text),
        buildLines(text),
        buildClosing(text),
      ]),
    })
    .getBuffer();
}
