import { css } from './css';

export const HOME_STYLES = css`
  .banner {
    background: var(--brand);
    border-radius: 28px;
    color: var(--on-brand);
    display: grid;
    overflow: hidden;
    position: relative;
  }
  /* A striped awning with a scalloped edge. */
  .banner:not(:has(.banner-image))::before {
    background: repeating-linear-gradient(
      90deg,
      currentColor 0 44px,
      color-mix(in srgb, currentColor 35%, transparent) 44px 88px
    );
    content: '';
    height: 36px;
    inset: 0 0 auto;
    mask:
      linear-gradient(#000 0 0) top / 100% 14px no-repeat,
      radial-gradient(circle at 22px 14px, #000 21.5px, transparent 22px) 0 0 / 44px 36px;
    opacity: 0.22;
    position: absolute;
  }
  .banner-text {
    align-content: center;
    display: grid;
    gap: 16px;
    grid-template-columns: minmax(0, 1fr);
    justify-items: start;
    padding: clamp(56px, 7vw, 88px) clamp(24px, 5vw, 56px) clamp(32px, 5vw, 64px);
  }
  .banner h2 {
    font-size: clamp(2rem, 4.6vw, 3.5rem);
    font-weight: 800;
    letter-spacing: -0.04em;
    line-height: 1.04;
    max-width: 100%;
    text-wrap: balance;
  }
  .banner p {
    font-size: clamp(1rem, 2vw, 1.2rem);
    max-width: min(42ch, 100%);
  }
  .banner .button {
    background: var(--on-brand);
    border: 0;
    color: var(--brand);
    margin-top: 8px;
    outline-color: var(--on-brand);
  }
  .banner-image {
    aspect-ratio: 16 / 10;
    height: 100%;
    object-fit: cover;
    order: -1;
    width: 100%;
  }
  .banner:has(.banner-image) .banner-text {
    padding-top: clamp(28px, 5vw, 64px);
  }
  .collage {
    align-items: center;
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    isolation: isolate;
    padding: 0 28px 32px;
  }
  .collage .cover {
    box-shadow: 0 12px 32px #0003;
    rotate: -7deg;
  }
  .collage .cover:nth-child(2) {
    rotate: 0deg;
    scale: 1.16;
    z-index: 1;
  }
  .collage .cover:nth-child(3) {
    rotate: 7deg;
  }
  .services {
    display: grid;
    gap: 14px 24px;
    grid-template-columns: repeat(auto-fit, minmax(min(210px, 100%), 1fr));
  }
  .services li {
    align-items: center;
    display: flex;
    gap: 14px;
    line-height: 1.35;
  }
  .text-section {
    border-top: 1px solid var(--line);
    display: grid;
    font-size: 1.1rem;
    gap: 16px 48px;
    padding-top: clamp(28px, 5vw, 48px);
  }
  @media (min-width: 720px) {
    .banner {
      grid-auto-columns: 1fr;
      grid-auto-flow: column;
    }
    .banner-image {
      order: 0;
    }
    .collage {
      padding: 56px 56px 32px 0;
    }
    .text-section {
      grid-template-columns: 1fr 2fr;
    }
  }
`;
