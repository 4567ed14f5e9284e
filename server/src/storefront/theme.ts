/** Derives every colour of a store from the owner's two, so that text stays readable with any pair. */
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import { kebabCase } from 'es-toolkit';
import type { StoreConfig } from '@persiana/contracts/storeConfig';

extend([a11yPlugin, mixPlugin]);

/** Above 4.58, a colour cannot pass by being on the wrong side of a mid-tone background. */
const TEXT_CONTRAST = 4.6;
const CONTROL_CONTRAST = 3;
const MIX_STEP_COUNT = 20;
const BLACK = '#000000';
const WHITE = '#ffffff';

type StoreColors = Pick<StoreConfig, 'brandColor' | 'backgroundColor'>;

function mixColors(color: string, other: string, ratio: number): string {
  return colord(color).mix(other, ratio).toHex();
}

/** Black or white. The better of the two has a contrast of at least 4.58 on any colour. */
function selectExtremeColor(background: string): string {
  return colord(WHITE).contrast(background) >= colord(BLACK).contrast(background) ? WHITE : BLACK;
}

/** `color`, darkened or lightened just enough to be read on `background`. */
function ensureContrast(color: string, background: string, minimum = TEXT_CONTRAST): string {
  const extreme = selectExtremeColor(background);
  for (let step = 0; step < MIX_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, extreme, step / MIX_STEP_COUNT);
    if (colord(candidate).contrast(background) >= minimum) return candidate;
  }
  return extreme;
}

function isDarkColor(color: string): boolean {
  return selectExtremeColor(color) === WHITE;
}

export function buildTheme({ brandColor: brand, backgroundColor: page }: StoreColors) {
  const isDark = isDarkColor(page);
  // Further from the text than the page is, so what is readable on the page is readable here.
  const surface = isDark ? mixColors(page, BLACK, 0.3) : mixColors(page, WHITE, 0.85);
  const ink = ensureContrast(isDark ? '#f5f5f4' : '#1c1917', page);
  const tint = mixColors(surface, brand, isDark ? 0.2 : 0.1);
  return {
    page,
    surface,
    ink,
    brand,
    tint,
    onBrand: selectExtremeColor(brand),
    onTint: ensureContrast(brand, tint),
    accent: ensureContrast(brand, page),
    muted: ensureContrast(mixColors(ink, page, 0.35), page),
    good: ensureContrast('#17693f', page),
    bad: ensureContrast('#b3261e', page),
    outline: ensureContrast(surface, surface, CONTROL_CONTRAST),
    line: mixColors(page, ink, isDark ? 0.16 : 0.1),
  };
}

export function buildThemeVariables(colors: StoreColors): string {
  // In the light scheme an unchecked radio button is solid white, and looks checked on a dark page.
  const colorScheme = isDarkColor(colors.backgroundColor) ? 'dark' : 'light';
  return Object.entries({ ...buildTheme(colors), colorScheme })
    .map(([name, value]) => `--${kebabCase(name)}:${value}`)
    .join(';');
}
