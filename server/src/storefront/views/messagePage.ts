import { html } from '@persiana/domain/text/html';
import { STYLESHEET_PATH } from '../assets';
import { PATHS } from '../paths';
import type { Visit } from '../storefront';
import { renderIcon, type IconName } from './icons';
import { renderPage } from './layout';

interface Message {
  title: string;
  body: string;
  icon?: IconName;
}

export function renderMessagePage(visit: Visit, { title, body, icon = 'shop' }: Message): string {
  const { basePath, isOpen } = visit.storefront;
  return renderPage(visit, {
    title,
    body: html`<div class="message stack narrow">
      <span class="icon-frame">${renderIcon(icon)}</span>
      <h1>${title}</h1>
      <p class="muted">${body}</p>
      ${isOpen && html`<a class="button" href="${basePath}${PATHS.products}">Ver productos</a>`}
    </div>`,
  });
}

export function renderMissingStorePage(): string {
  return html`<!doctype html>
    <html lang="es-AR">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>No encontramos esta tienda</title>
      <link rel="stylesheet" href="${STYLESHEET_PATH}" />
      <main class="message container">
        <h1>No encontramos esta tienda</h1>
        <p>Puede que el enlace esté mal escrito o que todavía no esté publicada.</p>
      </main>
    </html>`.markup;
}
