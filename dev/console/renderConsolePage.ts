import { html } from '@persiana/domain/text/html';
import { DEMO_LOGINS } from '../demo/logins';
import type { StandIns } from '../standIns/createStandIns';
import { STAND_IN_MODES, type StandInSwitch } from '../standIns/standIn';

const MAX_LISTED_MESSAGES = 20;

function renderSwitch({ role, mode }: StandInSwitch) {
  const options = STAND_IN_MODES.map(
    (option) => html`<option ${option === mode && 'selected'}>${option}</option>`,
  );
  return html`<label
    >${role}
    <select name="${role}">
      ${options}
    </select></label
  >`;
}

export function renderConsolePage({ switches, mailbox }: StandIns): string {
  const logins = Object.entries(DEMO_LOGINS).map(
    ([role, { email }]) => html`<li><code>${email}</code> (${role})</li>`,
  );
  const messages = mailbox
    .listMessages()
    .slice(0, MAX_LISTED_MESSAGES)
    .map(
      ({ to, subject, text }) =>
        html`<article>
          <b>${to}</b> · ${subject}
          <pre>${text}</pre>
        </article>`,
    );

  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Persiana dev console</title>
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
          gap: 12px 24px;
        }
        pre {
          white-space: pre-wrap;
          overflow-wrap: anywhere;
          margin: 6px 0 0;
        }
      </style>
      <h1>Persiana dev console</h1>
      <h2>Test logins</h2>
      <ul>
        ${logins}
      </ul>
      <h2>Stand-ins</h2>
      <form id="switches">${Object.values(switches).map(renderSwitch)}</form>
      <h2>
        Mail <small><a href="/">Refresh</a></small>
      </h2>
      ${messages.length > 0 ? messages : html`<p>Ask for a sign-in code in the app, then refresh.</p>`}
      <script>
        document.getElementById('switches').addEventListener('change', ({ target }) =>
          fetch('/stand-ins/' + target.name, {
            method: 'PUT',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ mode: target.value }),
          }),
        );
      </script>
    </html>`.markup;
}
