import { html } from '@persiana/domain/text/html';
import { PATHS } from '../paths';
import type { Visit } from '../storefront';
import { renderTextArea, renderTextField, type FormState } from './formFields';
import { renderPage } from './layout';

export function renderWithdrawalPage(visit: Visit, form: FormState): string {
  return renderPage(visit, {
    title: 'Botón de arrepentimiento',
    body: html`<div class="stack narrow">
      <h1>Botón de arrepentimiento</h1>
      <p>
        Podés revocar tu compra dentro de los 10 días corridos desde que la recibís, sin dar motivos
        y sin costo (Ley 24.240, artículo 34). Al enviar la solicitud te damos un código de trámite.
      </p>
      <form class="panel" method="post" action="${visit.storefront.basePath}${PATHS.withdrawal}">
        <div class="field-row">
          ${renderTextField(form, { name: 'number', label: 'Número de pedido', isNumeric: true, isRequired: true })}
          ${renderTextField(form, { name: 'email', label: 'Correo con el que compraste', type: 'email', autocomplete: 'email', isRequired: true })}
        </div>
        ${renderTextArea(form, { name: 'reason', label: 'Comentario (opcional)' })}
        <button class="button">Enviar solicitud</button>
      </form>
    </div>`,
  });
}
