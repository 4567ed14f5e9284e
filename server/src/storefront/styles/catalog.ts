import { css } from './css';

export const CATALOG_STYLES = css`
  .grid {
    display: grid;
    gap: clamp(10px, 2vw, 20px);
    grid-template-columns: repeat(2, 1fr);
  }
  .card {
    background: var(--surface);
    border: 1px solid var(--line);
    border-radius: 22px;
    display: grid;
    gap: 4px;
    grid-template: 1fr auto 52px / minmax(0, 1fr);
    padding: clamp(8px, 1vw, 12px);
    position: relative;
  }
  .card > a:first-child {
    align-content: start;
    display: grid;
    font-weight: 500;
    gap: 10px;
    line-height: 1.3;
  }
  .card > a:first-child > :last-child,
  .card .price {
    padding-inline: 4px;
  }
  .card .button {
    margin-top: 6px;
  }
  .cover {
    aspect-ratio: 1;
    background: #fff;
    border-radius: 14px;
    display: block;
    object-fit: contain;
    width: 100%;
  }
  .monogram {
    background: var(--tint);
    color: var(--on-tint);
    container-type: inline-size;
    display: grid;
    place-items: center;
  }
  .monogram::before {
    border: 1px solid;
    border-radius: 50%;
    content: attr(data-letters);
    font-size: 18cqi;
    font-weight: 300;
    letter-spacing: -0.03em;
    line-height: 46cqi;
    outline: 6cqi solid color-mix(in srgb, currentColor 7%, transparent);
    text-align: center;
    width: 46cqi;
  }
  .price {
    align-items: baseline;
    display: flex;
    flex-wrap: wrap;
    gap: 0 6px;
  }
  .price b {
    font-size: 1.2rem;
    letter-spacing: -0.02em;
  }
  .price s {
    color: var(--muted);
    font-size: 0.9rem;
  }
  .badge {
    background: var(--brand);
    border-radius: 999px;
    color: var(--on-brand);
    font-size: 0.82rem;
    font-weight: 700;
    padding: 3px 10px;
  }
  .badge.sold-out,
  .badge.added {
    background: var(--ink);
    color: var(--surface);
  }
  .card .badge {
    left: 16px;
    position: absolute;
    top: 16px;
  }
  /* Adding to the cart comes back to the card's own anchor. */
  .card:not(:target) .added {
    display: none;
  }
  .card:target {
    border-color: var(--accent);
  }
  .card:has(.sold-out) .cover {
    filter: grayscale(1);
  }
  .pagination {
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
    justify-content: center;
  }
  .product {
    align-items: start;
    display: grid;
    gap: 12px clamp(24px, 4vw, 56px);
  }
  .product .offer {
    align-items: center;
    display: flex;
    flex-wrap: wrap;
    gap: 12px;
  }
  .product .price b {
    font-size: 2rem;
  }
  .product .services {
    border-top: 1px solid var(--line);
    grid-template-columns: 1fr;
    margin-top: 8px;
    padding-top: 24px;
  }
  .product > .monogram {
    aspect-ratio: 4 / 3;
    border-radius: 24px;
  }
  .gallery {
    border: 1px solid var(--line);
    border-radius: 24px;
    display: flex;
    overflow-x: auto;
    scroll-snap-type: x mandatory;
    scrollbar-width: none;
  }
  .gallery .cover {
    border-radius: 0;
    flex: none;
    scroll-snap-align: center;
  }
  .thumbnails {
    display: grid;
    gap: 8px;
    grid-template-columns: repeat(auto-fill, 64px);
  }
  .thumbnails .cover {
    border: 1px solid var(--line);
  }
  .variants {
    display: grid;
    gap: 8px;
    grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  }
  .purchase-row {
    align-items: end;
    display: grid;
    gap: 12px;
    grid-template-columns: 112px 1fr;
  }
  @media (min-width: 720px) {
    .grid {
      grid-template-columns: repeat(4, 1fr);
    }
    .product {
      grid-template-columns: 1fr 1fr;
    }
  }
`;
