import { css } from './css';

export const CHECKOUT_STYLES = css`
  .checkout {
    align-items: start;
    display: grid;
    gap: 16px 28px;
  }
  .checkout h1 {
    grid-column: 1 / -1;
    margin-block: 8px;
  }
  .checkout h1 small {
    font-size: 1rem;
    letter-spacing: 0;
    margin-bottom: 6px;
  }
  .cart-item {
    align-items: start;
    display: grid;
    gap: 14px;
    grid-template-columns: clamp(64px, 10vw, 92px) 1fr;
  }
  .cart-item + .cart-item {
    border-top: 1px solid var(--line);
    padding-top: 16px;
  }
  .cart-item a {
    font-weight: 500;
    line-height: 1.3;
  }
  .cart-item form {
    display: flex;
    justify-content: space-between;
    margin-top: 8px;
  }
  .stepper {
    align-items: center;
    border: 1px solid var(--outline);
    border-radius: 999px;
    display: flex;
  }
  .stepper button {
    display: grid;
    height: 44px;
    place-items: center;
    width: 46px;
  }
  .stepper button:disabled {
    cursor: not-allowed;
    opacity: 0.3;
  }
  .coupon {
    align-items: center;
    display: grid;
    gap: 10px;
    grid-template-columns: 1fr auto;
  }
  .coupon label {
    white-space: nowrap;
  }
  .coupon .button {
    align-self: start;
    margin-top: 28px;
  }
  .amounts {
    display: grid;
    font-variant-numeric: tabular-nums;
    gap: 8px;
  }
  .amounts div {
    align-items: baseline;
    display: flex;
    gap: 16px;
    justify-content: space-between;
  }
  .amounts dd {
    flex: none;
  }
  .amounts + .amounts,
  .amounts .total {
    border-top: 1px solid var(--line);
    padding-top: 14px;
  }
  .amounts .total {
    font-size: 1.3rem;
    font-weight: 750;
    margin-top: 6px;
  }
  .progress {
    display: flex;
    font-size: clamp(0.75rem, 1.5vw, 0.95rem);
    gap: 4px;
    text-align: center;
  }
  .progress li {
    flex: auto;
  }
  .progress li::before {
    background: var(--accent);
    border-radius: 3px;
    content: '';
    display: block;
    height: 6px;
    margin-bottom: 8px;
  }
  .progress [aria-current='step'] {
    font-weight: 700;
  }
  .progress [aria-current='step'] ~ li {
    color: var(--muted);
  }
  .progress [aria-current='step'] ~ li::before {
    background: var(--line);
  }
  @media (min-width: 720px) {
    .checkout {
      grid-template-columns: 1fr min(40vw, 390px);
    }
    .summary {
      position: sticky;
      top: 96px;
    }
  }
`;
