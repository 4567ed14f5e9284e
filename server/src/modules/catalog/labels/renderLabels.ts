import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { toSVG } from 'bwip-js/node';
import { chunk } from 'es-toolkit';
import type { ParsedInputOf } from '@persiana/contracts/core/endpoint';
import type { labelsApi } from '@persiana/contracts/labels';
import type { CatalogEntry } from '@persiana/contracts/sync';
import { isValidEan13 } from '@persiana/domain/catalog/barcode';
import { UNIT_SYMBOLS } from '@persiana/domain/catalog/units';
import { formatAttributes } from '@persiana/domain/catalog/variantName';
import { formatMoney, type Centavos } from '@persiana/domain/numbers/money';
import { resolveListPrice } from '@persiana/domain/pricing/priceLists';
import { buildPrintout } from '@persiana/domain/printouts/printout';
import { RuleViolation } from '@persiana/domain/RuleViolation';
import { removeVat } from '@persiana/domain/tax/vat';
import type { SellerVatCondition } from '@persiana/domain/tax/vatCondition';
import { html, SafeHtml } from '@persiana/domain/text/html';
import { formatDate, getBusinessDate } from '@persiana/domain/time';
import type { RequestContext } from '../../../http/context';
import { attachCatalogData } from '../attachCatalogData';
import { getPriceList, listPriceListRules } from '../prices/listPriceListRules';
import { COMMON_LABEL_CSS, LABEL_LAYOUTS } from './labelLayouts';

const TITLE = 'Etiquetas';
const MAX_LARGE_PRICE_LENGTH = 12;

/** The options have their own line, so that cutting a long name never hides the size. */
function renderName({ productName, attrs }: CatalogEntry): SafeHtml {
  const options = formatAttributes(attrs);
  return html`<h2>${productName}</h2>
    ${options && html`<p>${options}</p>`}`;
}

function renderPrice({ unit }: CatalogEntry, price: Centavos): SafeHtml {
  const text = formatMoney(price);
  const className = text.length > MAX_LARGE_PRICE_LENGTH && 'long';
  const unitSuffix = unit !== 'unit' && `/${UNIT_SYMBOLS[unit]}`;
  return html`<span><strong class="${className}">${text}</strong> ${unitSuffix}</span>`;
}

function renderShelfLabel(
  variant: CatalogEntry,
  price: Centavos,
  seller: SellerVatCondition,
): SafeHtml {
  const netPrice = seller === 'RI' ? removeVat(price, variant.vatRate) : price;
  return html`<article>
    ${renderName(variant)}
    <p>${renderPrice(variant, price)}</p>
    ${netPrice < price && html`<p>Precio sin IVA: ${formatMoney(netPrice)}</p>`}
    <p class="ends">
      <span>${variant.barcode ?? variant.sku}</span><span>${formatDate(getBusinessDate())}</span>
    </p>
  </article>`;
}

function renderBarcodeLabel(
  variant: CatalogEntry & { name: string },
  price: Centavos | null,
): SafeHtml {
  const { barcode, name } = variant;
  if (!barcode) throw new RuleViolation('missing_barcode', `${name} no tiene código de barras.`);
  const svg = toSVG({ bcid: isValidEan13(barcode) ? 'ean13' : 'code128', text: barcode });
  const bars = new SafeHtml(svg.replace('<svg ', '<svg preserveAspectRatio="none" '));
  return html`<article>
    ${renderName(variant)}
    <div class="bars">${bars}</div>
    <p class="ends"><span>${barcode}</span>${price !== null && renderPrice(variant, price)}</p>
  </article>`;
}

export async function renderLabels(
  context: RequestContext,
  { format, priceListId, showsPrice, items }: ParsedInputOf<typeof labelsApi.renderLabels>,
) {
  const priceLists = await listPriceListRules(context);
  const priceList = getPriceList(priceLists, priceListId);
  const labels: SafeHtml[] = [];
  for (const variant of await attachCatalogData(context, items)) {
    const price = resolveListPrice(variant, priceList.id, priceLists);
    const label =
      format === 'shelf'
        ? renderShelfLabel(variant, price, context.business.vatCondition)
        : renderBarcodeLabel(variant, showsPrice ? price : null);
    labels.push(...Array.from({ length: variant.copyCount }, () => label));
    // Drawing a thousand barcodes in one go would hold up the tills.
    await yieldToEventLoop();
  }

  const { widthMm, heightMm, labelsPerPage, css } = LABEL_LAYOUTS[format];
  const styles = `@page { size: ${widthMm}mm ${heightMm}mm; margin: 0 } ${COMMON_LABEL_CSS} ${css}`;
  const pages = chunk(labels, labelsPerPage).map((page) => html`<section>${page}</section>`);
  return buildPrintout({ title: TITLE, css: styles, body: html`${pages}`, widthMm, heightMm });
}
