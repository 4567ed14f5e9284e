import { css } from './css';

export const BASE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
  }
  html {
    background: var(--page);
    color-scheme: var(--color-scheme);
    scroll-padding-top: 30vh;
  }
  body {
    color: var(--ink);
    display: flex;
    flex-direction: column;
    font:
      1rem/1.5 'DM Sans',
      system-ui,
      sans-serif;
    min-height: 100vh;
    overflow-wrap: break-word;
  }
  h1,
  h2 {
    letter-spacing: -0.025em;
    line-height: 1.15;
  }
  h1 {
    font-size: clamp(1.7rem, 4vw, 2.5rem);
  }
  h2 {
    font-size: clamp(1.35rem, 3vw, 1.8rem);
  }
  ul,
  ol,
  fieldset {
    border: 0;
    list-style: none;
    padding: 0;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  small {
    color: var(--muted);
    display: block;
    font-size: 0.875rem;
    font-weight: 400;
  }
  button {
    background: none;
    border: 0;
    color: inherit;
    cursor: pointer;
    font: inherit;
    padding: 0;
  }
  :focus-visible {
    outline: 3px solid var(--accent);
    outline-offset: 2px;
  }
  .container {
    margin-inline: auto;
    max-width: 1200px;
    padding-inline: clamp(16px, 4vw, 32px);
    width: 100%;
  }
  .narrow {
    margin-inline: auto;
    max-width: 620px;
  }
  .stack,
  .panel {
    align-content: start;
    display: grid;
    gap: 16px;
    grid-template-columns: minmax(0, 1fr);
  }
  .panel {
    background: var(--surface);
    border: 1px solid var(--line);
    border-radius: 20px;
    padding: clamp(16px, 3vw, 24px);
  }
  .panel h2 {
    font-size: 1.2rem;
  }
  .heading-row {
    align-items: baseline;
    display: flex;
    gap: 16px;
    justify-content: space-between;
  }
  .heading-row > :last-child {
    flex: none;
  }
  .muted {
    color: var(--muted);
  }
  .good {
    color: var(--good);
    font-weight: 500;
  }
  .bad {
    color: var(--bad);
    font-weight: 500;
  }
  .note,
  .alert {
    border-radius: 12px;
    font-weight: 500;
    padding: 12px 16px;
  }
  .note {
    background: var(--tint);
    color: var(--on-tint);
  }
  .alert {
    background: var(--surface);
    border: 1px solid;
    color: var(--bad);
  }
  .button,
  .link {
    align-items: center;
    display: inline-flex;
    font-weight: 650;
    gap: 8px;
    justify-content: center;
  }
  .button {
    background: var(--brand);
    border: 1px solid var(--accent);
    border-radius: 999px;
    color: var(--on-brand);
    min-height: 50px;
    padding: 8px 24px;
    text-align: center;
    transition: scale 0.1s;
  }
  .button:active {
    scale: 0.97;
  }
  .button.secondary {
    background: none;
    border-color: var(--outline);
    color: var(--ink);
  }
  .button.tinted {
    background: var(--tint);
    border: 0;
    color: var(--on-tint);
    min-height: 46px;
    width: 100%;
  }
  .link {
    color: var(--accent);
    min-height: 44px;
  }
  .icon {
    fill: none;
    flex: none;
    height: 22px;
    stroke: currentColor;
    stroke-linecap: round;
    stroke-linejoin: round;
    stroke-width: 1.8;
    width: 22px;
  }
  .icon-frame {
    background: var(--tint);
    border-radius: 50%;
    color: var(--on-tint);
    display: grid;
    flex: none;
    height: 46px;
    place-items: center;
    width: 46px;
  }
  .visually-hidden,
  .skip-link:not(:focus) {
    clip-path: inset(50%);
    height: 1px;
    overflow: hidden;
    position: absolute;
    white-space: nowrap;
    width: 1px;
  }
  @media (hover: hover) {
    a:hover,
    .link:hover,
    .button:hover {
      text-decoration: underline;
      text-underline-offset: 3px;
    }
  }
`;
