import { escape } from 'es-toolkit';

/** Markup that is already escaped. Construct it directly only from text that no user controls. */
export class SafeHtml {
  constructor(readonly markup: string) {}
}

export type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false || value === null || value === undefined ? '' : escape(String(value));
}

/** Template tag for printouts, mail and store pages. Every interpolated string is escaped. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(literals.map((text, index) => text + renderValue(values[index])).join(''));
}
