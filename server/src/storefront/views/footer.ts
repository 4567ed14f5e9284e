import { formatCuit } from '@persiana/domain/tax/cuit';
import { VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { html } from '@persiana/domain/text/html';
import { PATHS } from '../paths';
import type { Storefront } from '../storefront';

export function renderFooter({ config, business, branch, pickupBranches, basePath }: Storefront) {
  const { name, description, phone, email } = config;
  return html`<footer>
    <div class="container">
      <section>
        <h2>${name}</h2>
        ${description && html`<p>${description}</p>`}
        ${pickupBranches.map(({ address }) => html`<p>${address}</p>`)}
        ${phone && html`<a class="link" href="tel:${phone.replace(/[^\d+]/g, '')}">${phone}</a>`}
        ${email && html`<a class="link" href="mailto:${email}">${email}</a>`}
      </section>
      <section>
        <h2>Datos fiscales</h2>
        <p>${business.legalName ?? business.name}</p>
        <p>CUIT ${formatCuit(business.cuit)}</p>
        <p>${VAT_CONDITION_LABELS[business.vatCondition]}</p>
        ${business.grossIncomeNumber && html`<p>Ingresos Brutos ${business.grossIncomeNumber}</p>`}
        <p>${business.fiscalAddress ?? branch.address}</p>
      </section>
      <section>
        <h2>Tus derechos</h2>
        <p>Tenés 10 días corridos desde que recibís tu compra para arrepentirte, sin costo.</p>
        <a class="button secondary" href="${basePath}${PATHS.withdrawal}"
          >Botón de arrepentimiento</a
        >
      </section>
    </div>
  </footer>`;
}
