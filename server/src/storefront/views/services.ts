import { compact, upperFirst } from 'es-toolkit';
import { html } from '@persiana/domain/text/html';
import { offersPaymentOnPickup, offersShipping, type Storefront } from '../storefront';
import { renderIcon, type IconName } from './icons';
import { formatPrice } from './text';

const alternatives = new Intl.ListFormat('es-AR', { type: 'disjunction' });

function renderService(icon: IconName, title: string, detail: string) {
  return html`<li>
    <span class="icon-frame">${renderIcon(icon)}</span>
    <p><b>${title}</b> <small>${detail}</small></p>
  </li>`;
}

/** The address of the only pickup branch, or the names of them all. */
export function describePickup({ pickupBranches }: Storefront): string {
  const field = pickupBranches.length === 1 ? 'address' : 'name';
  return alternatives.format(pickupBranches.map((branch) => branch[field]));
}

function describeShipping({ config: { ownShipping } }: Storefront): string {
  return ownShipping.isEnabled && ownShipping.freeThreshold !== null
    ? `Gratis en nuestra zona desde ${formatPrice(ownShipping.freeThreshold)}`
    : 'El costo se calcula con tu código postal';
}

/** How the store delivers and takes payment. */
export function renderServices(storefront: Storefront) {
  const { config, pickupBranches } = storefront;
  const payments = compact([
    config.acceptsOnlinePayment && 'online',
    config.transfer.isEnabled && 'por transferencia',
    offersPaymentOnPickup(config) && 'al retirar',
  ]);
  return html`<ul class="services">
    ${pickupBranches.length > 0 && renderService('shop', 'Retirá gratis', describePickup(storefront))}
    ${offersShipping(config) && renderService('truck', 'Envíos a domicilio', describeShipping(storefront))}
    ${payments.length > 0 && renderService('card', 'Formas de pago', upperFirst(alternatives.format(payments)))}
  </ul>`;
}
