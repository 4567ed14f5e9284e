import { html, type HtmlValue } from '@persiana/domain/text/html';

export function renderConsoleLayout(title: string, body: HtmlValue): string {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title}</title>
      <link rel="icon" href="data:," />
      <style>
        body {
          font: 15px/1.5 system-ui;
          max-width: 760px;
          margin: 24px auto;
          padding: 0 16px;
          background: #f2f7fd;
          color: #14283c;
        }
        article,
        form {
          background: white;
          border-radius: 16px;
          padding: 14px 18px;
          margin: 10px 0;
        }
        form {
          display: flex;
          flex-wrap: wrap;
          align-items: end;
          gap: 12px 24px;
        }
        label:has(input) {
          display: grid;
          flex: 1 1 40%;
        }
        input,
        button {
          font: inherit;
          padding: 6px 12px;
        }
        pre {
          white-space: pre-wrap;
          overflow-wrap: anywhere;
          margin: 6px 0 0;
        }
      </style>
      <h1>${title}</h1>
      ${body}
    </html>`.markup;
}
