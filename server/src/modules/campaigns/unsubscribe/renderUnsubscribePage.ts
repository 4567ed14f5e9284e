import { html, SafeHtml } from '@persiana/domain/text/html';

const STYLE = new SafeHtml(`<style>
  body { margin: 0; padding: 12vh 16px; background: #f2f7fd; color: #14283c;
    font: 17px/1.5 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
  main { max-width: 420px; margin: 0 auto; padding: 32px 24px; border-radius: 22px; background: #fff;
    box-shadow: 0 1px 3px rgb(20 40 60 / 10%) }
  h1 { margin: 0; font-size: 23px; line-height: 1.25 }
  p { color: #54687c }
  button { min-height: 50px; padding: 0 32px; border: 0; border-radius: 999px; background: #1565b0;
    color: #fff; font: inherit; font-weight: 700; cursor: pointer }
</style>`);

interface UnsubscribePage {
  title: string;
  message: string;
  /** Adds a button that posts to the page's own address. */
  buttonLabel?: string;
}

export function renderUnsubscribePage({ title, message, buttonLabel }: UnsubscribePage): string {
  return html`<!doctype html>
    <html lang="es-AR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          <p>${message}</p>
          ${buttonLabel && html`<form method="post"><button>${buttonLabel}</button></form>`}
        </main>
      </body>
    </html>`.markup;
}
