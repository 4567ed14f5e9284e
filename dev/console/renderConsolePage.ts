import { html } from '@persiana/domain/text/html';
import { listTestLogins } from '../demo/listTestLogins';
import type { StandIns } from '../standIns/createStandIns';
import { STAND_IN_MODES, type StandInSwitch } from '../standIns/standIn';
import { renderConsoleLayout } from './renderConsoleLayout';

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
  const logins = listTestLogins().map((login) => html`<li>${login}</li>`);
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

  const body = html`<h2>Test logins</h2>
    <ul>
      ${logins}
    </ul>
    <h2>Stand-ins</h2>
    <form id="switches">${Object.values(switches).map(renderSwitch)}</form>
    <p>
      <a href="/store">Store services</a>: send a customer's message, create a DNS record, deliver a
      shipment.
    </p>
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
    </script>`;
  return renderConsoleLayout('Persiana dev console', body);
}
