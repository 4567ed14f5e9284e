import { html } from '@persiana/domain/text/html';

/** Strokes on a 24 × 24 grid. */
const ICON_PATHS = {
  bag: 'M5 8h14l1 12H4L5 8Zm4 3V7a3 3 0 0 1 6 0v4',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14Zm5 12 5 5',
  shop: 'M4 10 5 4h14l1 6a2.7 2.7 0 0 1-5.3 0 2.7 2.7 0 0 1-5.4 0A2.7 2.7 0 0 1 4 10Zm1 3v7h14v-7m-9 7v-4h4v4',
  truck:
    'M5 17H2V6h12v11H9m5-8h4l4 4v4h-3m-4 0h-1M7 15a2 2 0 1 0 0 4 2 2 0 0 0 0-4Zm10 0a2 2 0 1 0 0 4 2 2 0 0 0 0-4Z',
  card: 'M3 6h18v12H3V6Zm0 4h18M6 14h4',
  check: 'm5 13 4 4L19 7',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
};

export type IconName = keyof typeof ICON_PATHS;

export function renderIcon(name: IconName) {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}
