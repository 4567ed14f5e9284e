import { css } from './css';

export const FORM_STYLES = css`
  .field,
  .options {
    align-content: start;
    display: grid;
    gap: 6px;
  }
  .options {
    gap: 10px;
  }
  .field,
  legend {
    font-size: 0.92rem;
    font-weight: 600;
  }
  legend {
    margin-bottom: 6px;
    padding: 0;
  }
  .field-row {
    display: grid;
    gap: 16px;
    grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  }
  input,
  select,
  textarea {
    accent-color: var(--accent);
    color: var(--ink);
    font:
      400 1rem/1.4 'DM Sans',
      system-ui,
      sans-serif;
  }
  .field input,
  .search input,
  select,
  textarea {
    background: var(--surface);
    border: 1px solid var(--outline);
    border-radius: 12px;
    min-height: 50px;
    padding: 10px 14px;
    width: 100%;
  }
  textarea {
    resize: vertical;
  }
  ::placeholder {
    color: var(--muted);
  }
  .field [aria-invalid] {
    border: 2px solid var(--bad);
  }
  .option,
  .checkbox {
    align-items: center;
    cursor: pointer;
    display: flex;
    gap: 12px;
    min-height: 44px;
    text-align: left;
  }
  .option input,
  .checkbox input {
    flex: none;
    height: 20px;
    width: 20px;
  }
  .option {
    background: var(--surface);
    border: 1px solid var(--line);
    border-radius: 14px;
    line-height: 1.35;
    padding: 12px 14px;
  }
  .option > span {
    flex: 1;
  }
  .option:has(:checked),
  .option[aria-pressed='true'] {
    border-color: var(--accent);
    box-shadow: inset 0 0 0 1px var(--accent);
  }
  .option[aria-pressed]::before {
    border: 1px solid var(--outline);
    border-radius: 50%;
    box-sizing: border-box;
    content: '';
    height: 20px;
    width: 20px;
  }
  .option[aria-pressed='true']::before {
    border: 6px solid var(--accent);
  }
  .option:has(:disabled) {
    background: none;
    border-style: dashed;
    color: var(--muted);
    cursor: not-allowed;
  }
  summary {
    color: var(--accent);
    cursor: pointer;
    font-weight: 600;
    padding-block: 10px;
  }
  form:has([value='pickup']:checked) .shipping-address,
  form:has([value='shipping']:checked) .pickup-branches,
  form:has([value='shipping']:checked) .option:has([value='onDelivery']:not(:checked)) {
    display: none;
  }
`;
