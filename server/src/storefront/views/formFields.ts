import { html, type HtmlValue } from '@persiana/domain/text/html';

/** What the shopper typed and what is wrong with it, by field name. */
export interface FormState {
  values: Record<string, string>;
  errors: Record<string, string>;
}

export const BLANK_FORM: FormState = { values: {}, errors: {} };

interface TextField {
  name: string;
  label: string;
  type?: 'text' | 'email' | 'tel';
  autocomplete?: string;
  isNumeric?: boolean;
  isRequired?: boolean;
}

export interface Choice {
  value: string;
  label: string;
  detail: string;
  isDisabled?: boolean;
}

function renderError({ errors }: FormState, name: string) {
  return errors[name] && html`<p class="bad" id="${name}-error">${errors[name]}</p>`;
}

/** The first field at fault takes the focus, which also scrolls it into view. */
function renderErrorAttributes({ errors }: FormState, name: string) {
  return errors[name] && html`aria-invalid="true" aria-describedby="${name}-error" autofocus`;
}

function renderField(form: FormState, { name, label }: TextField, control: HtmlValue) {
  return html`<div class="field">
    <label for="${name}">${label}</label> ${control} ${renderError(form, name)}
  </div>`;
}

export function renderTextField(form: FormState, field: TextField) {
  const { name, type = 'text', autocomplete = 'off', isNumeric, isRequired } = field;
  const input = html`<input
    id="${name}"
    name="${name}"
    type="${type}"
    value="${form.values[name]}"
    autocomplete="${autocomplete}"
    ${isNumeric && html`inputmode="numeric"`}
    ${isRequired && 'required'}
    ${renderErrorAttributes(form, name)}
  />`;
  return renderField(form, field, input);
}

export function renderTextArea(form: FormState, field: TextField) {
  const { name } = field;
  const textArea = html`<textarea
    id="${name}"
    name="${name}"
    rows="3"
    ${renderErrorAttributes(form, name)}
  >
${form.values[name]}</textarea>`;
  return renderField(form, field, textArea);
}

export function renderSelect(form: FormState, field: TextField, labels: Record<string, string>) {
  const { name } = field;
  const options = Object.entries(labels).map(
    ([value, label]) =>
      html`<option value="${value}" ${form.values[name] === value && 'selected'}>${label}</option>`,
  );
  return renderField(
    form,
    field,
    html`<select id="${name}" name="${name}">
      ${options}
    </select>`,
  );
}

/** The first enabled choice is selected until the shopper picks another. */
export function renderChoices(form: FormState, { name, label }: TextField, choices: Choice[]) {
  const selected = form.values[name] ?? choices.find((choice) => !choice.isDisabled)?.value;
  const options = choices.map(
    (choice) =>
      html`<label class="option">
        <input
          type="radio"
          name="${name}"
          value="${choice.value}"
          ${choice.isDisabled ? 'disabled' : choice.value === selected && 'checked'}
          ${renderErrorAttributes(form, name)}
        />
        <span><b>${choice.label}</b> <small>${choice.detail}</small></span>
      </label>`,
  );
  return html`<div class="options" role="radiogroup" aria-label="${label}">
    ${options} ${renderError(form, name)}
  </div>`;
}

export function renderHiddenFields(values: Record<string, string>) {
  return Object.entries(values).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}
