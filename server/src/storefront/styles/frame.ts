import { css } from './css';

export const FRAME_STYLES = css`
  header {
    background: var(--surface);
    border-bottom: 1px solid var(--line);
    border-top: 4px solid var(--brand);
  }
  .masthead {
    align-items: center;
    display: grid;
    gap: 8px 24px;
    grid-template: 'name cart' auto 'search search' auto / 1fr auto;
    padding-block: 10px;
  }
  .store-name {
    align-items: center;
    display: flex;
    font-size: 1.35rem;
    font-weight: 800;
    gap: 12px;
    grid-area: name;
    letter-spacing: -0.03em;
    line-height: 1.1;
    min-height: 46px;
  }
  .store-name img {
    border-radius: 8px;
    flex: none;
    height: 44px;
    max-width: 132px;
    object-fit: contain;
  }
  .search {
    grid-area: search;
    position: relative;
  }
  .search input[type='search'] {
    background: var(--page);
    border-color: var(--line);
    border-radius: 999px;
    min-height: 46px;
    padding-inline: 20px 50px;
  }
  .search button,
  .cart-link {
    display: grid;
    height: 46px;
    place-items: center;
    width: 46px;
  }
  .search button {
    position: absolute;
    right: 4px;
    top: 0;
  }
  .cart-link {
    grid-area: cart;
    justify-self: end;
    position: relative;
  }
  .cart-link .icon {
    height: 28px;
    width: 28px;
  }
  .cart-count {
    background: var(--brand);
    border-radius: 999px;
    color: var(--on-brand);
    font-size: 0.75rem;
    font-weight: 700;
    line-height: 20px;
    min-width: 20px;
    padding-inline: 5px;
    position: absolute;
    right: -2px;
    text-align: center;
    top: 0;
  }
  .categories {
    display: flex;
    gap: 24px;
    overflow-x: auto;
    scrollbar-width: thin;
  }
  .categories a {
    border-bottom: 2px solid transparent;
    flex: none;
    font-size: 0.95rem;
    font-weight: 500;
    outline-offset: -3px;
    padding-block: 11px;
  }
  .categories [aria-current='page'] {
    border-color: currentColor;
    color: var(--accent);
    font-weight: 700;
  }
  main {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: clamp(28px, 5vw, 48px);
    padding-block: clamp(16px, 3vw, 32px) 56px;
  }
  .cart-shortcut {
    align-self: center;
    bottom: 16px;
    box-shadow: 0 6px 24px #0004;
    position: sticky;
  }
  .message {
    justify-items: center;
    padding-block: 48px;
    text-align: center;
  }
  .message .icon-frame {
    margin-bottom: 16px;
    scale: 1.6;
  }
  footer {
    background: var(--surface);
    border-top: 1px solid var(--line);
    font-size: 0.95rem;
  }
  footer .container {
    display: grid;
    gap: 32px clamp(24px, 3vw, 48px);
    grid-template-columns: repeat(auto-fit, minmax(210px, 1fr));
    padding-block: 40px;
  }
  footer section {
    align-content: start;
    display: grid;
    justify-items: start;
  }
  footer h2 {
    font-size: 1.05rem;
    margin-bottom: 10px;
  }
  footer p {
    color: var(--muted);
  }
  footer .button {
    margin-top: 14px;
  }
  @media (min-width: 720px) {
    header {
      position: sticky;
      top: 0;
      z-index: 1;
    }
    .masthead {
      grid-template: 'name search cart' auto / 1fr min(42vw, 460px) auto;
      padding-block: 14px 10px;
    }
    .store-name {
      font-size: 1.6rem;
    }
    .cart-shortcut {
      display: none;
    }
  }
`;
