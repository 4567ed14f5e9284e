import { VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { html } from '@persiana/domain/text/html';
import { findPickupRefusal, findShippingRefusal } from '../checkout/branchStock';
import type { CheckoutOptions, StorePaymentOption } from '../checkout/checkoutForm';
import type { ShopperCart } from '../checkout/priceStoredCart';
import { PATHS } from '../paths';
import type { Storefront, Visit } from '../storefront';
import {
  renderChoices,
  renderSelect,
  renderTextArea,
  renderTextField,
  type Choice,
  type FormState,
} from './formFields';
import { renderPage } from './layout';
import { describePickup } from './services';
import { renderSummary } from './summary';
import { renderAlert } from './text';

interface CheckoutPage {
  cart: ShopperCart;
  options: CheckoutOptions;
  form: FormState;
}

export const PAYMENT_CHOICES: Record<StorePaymentOption, Omit<Choice, 'value'>> = {
  online: { label: 'Pago online', detail: 'Al confirmar te llevamos a la página de pago.' },
  transfer: { label: 'Transferencia', detail: 'Al confirmar te damos los datos de la cuenta.' },
  onDelivery: { label: 'Pago al retirar', detail: 'Pagás en el local cuando pasás a buscarlo.' },
};

function renderShopperSection(form: FormState) {
  const hasTaxDetails = ['dni', 'cuit'].some((name) => form.values[name] || form.errors[name]);
  return html`<section class="panel">
    <h2>Tus datos</h2>
    ${renderTextField(form, { name: 'name', label: 'Nombre y apellido', autocomplete: 'name', isRequired: true })}
    <div class="field-row">
      ${renderTextField(form, { name: 'email', label: 'Correo electrónico', type: 'email', autocomplete: 'email', isRequired: true })}
      ${renderTextField(form, { name: 'phone', label: 'Teléfono', type: 'tel', autocomplete: 'tel', isRequired: true })}
    </div>
    <label class="checkbox">
      <input type="checkbox" name="hasOptedIn" ${form.values.hasOptedIn && 'checked'} />
      Quiero recibir ofertas y novedades por correo
    </label>
    <details ${hasTaxDetails && 'open'}>
      <summary>Necesito la factura con DNI o CUIT</summary>
      <div class="field-row">
        ${renderTextField(form, { name: 'dni', label: 'DNI', isNumeric: true })}
        ${renderTextField(form, { name: 'cuit', label: 'CUIT', isNumeric: true })}
        ${renderSelect(form, { name: 'vatCondition', label: 'Condición frente al IVA' }, VAT_CONDITION_LABELS)}
      </div>
    </details>
  </section>`;
}

function listBranchChoices(storefront: Storefront, cart: ShopperCart): Choice[] {
  return storefront.pickupBranches.map(({ id, name, address }) => {
    const refusal = findPickupRefusal(id, cart.items);
    return { value: id, label: name, detail: refusal ?? address, isDisabled: refusal !== null };
  });
}

function renderBranchChoices(form: FormState, choices: Choice[]) {
  const label = '¿En qué local retirás?';
  return html`<fieldset class="pickup-branches">
    <legend>${label}</legend>
    ${renderChoices(form, { name: 'pickupBranchId', label }, choices)}
  </fieldset>`;
}

function renderDeliverySection(storefront: Storefront, { cart, options, form }: CheckoutPage) {
  const branchChoices = listBranchChoices(storefront, cart);
  const canPickUp = branchChoices.some((choice) => !choice.isDisabled);
  const shippingRefusal = findShippingRefusal(storefront, cart.items);
  const choices = {
    pickup: {
      label: 'Retiro en el local',
      detail: canPickUp
        ? `Gratis, en ${describePickup(storefront)}.`
        : 'Esta compra solo tiene envío a domicilio.',
      isDisabled: !canPickUp,
    },
    shipping: {
      label: 'Envío a domicilio',
      detail: shippingRefusal ?? 'En el próximo paso ves las opciones y el costo.',
      isDisabled: shippingRefusal !== null,
    },
  };
  return html`<section class="panel">
    <h2>Entrega</h2>
    ${renderChoices(
      form,
      { name: 'deliveryKind', label: 'Entrega' },
      options.deliveryKinds.map((value) => ({ value, ...choices[value] })),
    )}
    ${branchChoices.length > 1 && renderBranchChoices(form, branchChoices)}
    <div class="stack shipping-address">
      ${renderTextField(form, { name: 'street', label: 'Calle, número y departamento', autocomplete: 'street-address' })}
      <div class="field-row">
        ${renderTextField(form, { name: 'city', label: 'Localidad', autocomplete: 'address-level2' })}
        ${renderTextField(form, { name: 'postalCode', label: 'Código postal', autocomplete: 'postal-code', isNumeric: true })}
      </div>
    </div>
  </section>`;
}

export function renderCheckoutPage(visit: Visit, page: CheckoutPage): string {
  const { storefront } = visit;
  const { cart, options, form } = page;
  const paymentChoices = options.paymentOptions.map((value) => ({
    value,
    ...PAYMENT_CHOICES[value],
  }));
  const hasErrors = Object.keys(form.errors).length > 0;
  return renderPage(visit, {
    title: 'Completá tu compra',
    body: html`<form class="checkout" method="post" action="${storefront.basePath}${PATHS.review}">
      <h1><small>Paso 1 de 2</small> Completá tu compra</h1>
      <div class="stack">
        ${hasErrors && renderAlert(form.errors.couponCode ?? 'Revisá los datos marcados.')}
        ${renderShopperSection(form)} ${renderDeliverySection(storefront, page)}
        <section class="panel">
          <h2>Pago</h2>
          ${renderChoices(form, { name: 'paymentOption', label: 'Pago' }, paymentChoices)}
          ${renderTextArea(form, { name: 'note', label: 'Nota para el comercio (opcional)' })}
        </section>
      </div>
      <section class="panel summary">
        ${renderSummary({ lines: cart.lines, couponCode: cart.coupon?.code })}
        <button class="button">Continuar</button>
        <a class="link" href="${storefront.basePath}${PATHS.cart}">Volver al carrito</a>
      </section>
    </form>`,
  });
}
